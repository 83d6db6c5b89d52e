import pg from 'pg';
import type { EntityManager } from 'typeorm';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

const apiTypes = new pg.TypeOverrides();
apiTypes.setTypeParser(DATE, String);
apiTypes.setTypeParser(INT8, Number);
apiTypes.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

let statementCount = 0;

/**
 * Declares constant SQL that runs as a prepared statement, inside the manager's transaction if
 * it has one. Call it at module level only, and list the columns instead of using `*`.
 *
 * Rows have the API's types: timestamptz as ISO 8601 text, date as `YYYY-MM-DD`, and bigint
 * (counts and sums of integers) as number.
 */
export const defineQuery = <Row extends pg.QueryResultRow = never>(text: string) => {
  statementCount += 1;
  const name = `hourkin_${statementCount}`;

  return async (db: EntityManager, values: unknown[] = []): Promise<Row[]> => {
    const queryRunner = db.queryRunner ?? db.dataSource.createQueryRunner();
    try {
      const client: pg.PoolClient = await queryRunner.connect();
      const result = await client.query<Row>({ name, text, values, types: apiTypes });
      return result.rows;
    } finally {
      if (queryRunner !== db.queryRunner) await queryRunner.release();
    }
  };
};
