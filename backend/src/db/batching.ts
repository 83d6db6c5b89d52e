import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { EntityManager } from 'typeorm';

/**
 * Combines the lookups of one event loop turn into one call of `selectRows`, which returns one row
 * for each key, in order. Nothing is cached: each lookup is answered by a query that starts after it.
 */
export const defineBatchedLookup = <Key, Row>(
  selectRows: (db: EntityManager, keys: Key[]) => Promise<Row[]>,
) => {
  const openBatches = new Map<EntityManager, { keys: Key[]; rows: Promise<Row[]> }>();

  const openBatch = (db: EntityManager) => {
    const keys: Key[] = [];
    const rows = waitForNextTurn().then(() => {
      openBatches.delete(db);
      return selectRows(db, keys);
    });
    openBatches.set(db, { keys, rows });
    return { keys, rows };
  };

  return async (db: EntityManager, key: Key): Promise<Row | undefined> => {
    const batch = openBatches.get(db) ?? openBatch(db);
    const index = batch.keys.push(key) - 1;
    return (await batch.rows)[index];
  };
};
