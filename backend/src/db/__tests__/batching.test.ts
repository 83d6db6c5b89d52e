import { expect, test, vi } from 'vitest';
import { defineBatchedLookup } from '../batching';

const db = {};
const selectUpperCase = async (_db, keys) => keys.map((key) => key.toUpperCase());

test('gives each concurrent lookup the row of its own key', async () => {
  const lookUp = defineBatchedLookup(selectUpperCase);
  expect(await Promise.all([lookUp(db, 'a'), lookUp(db, 'b')])).toEqual(['A', 'B']);
});

test('runs one query for concurrent lookups', async () => {
  const selectRows = vi.fn(selectUpperCase);
  const lookUp = defineBatchedLookup(selectRows);
  await Promise.all([lookUp(db, 'a'), lookUp(db, 'b')]);
  expect(selectRows).toHaveBeenCalledOnce();
});

test('never answers a lookup from a query that has already started', async () => {
  const selectRows = vi.fn(selectUpperCase).mockReturnValueOnce(new Promise(() => undefined));
  const lookUp = defineBatchedLookup(selectRows);
  void lookUp(db, 'a');
  await vi.waitFor(() => expect(selectRows).toHaveBeenCalled());
  expect(await lookUp(db, 'a')).toBe('A');
});
