import { expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/support/testServer';
import { defineQuery } from '../query';

const server = await startTestServer();

const INSTANTS = [
  '2026-03-06T10:00:00.000Z',
  '2026-03-06T10:00:00.500Z',
  '2026-03-06T23:59:59.007Z',
];

const selectInstants = defineQuery('SELECT unnest($1::timestamptz[]) AS instant');

test.each(['UTC', 'Asia/Kolkata'])(
  'returns ISO 8601 times in session time zone %s',
  async (zone) => {
    const rows = await server.services.db.transaction(async (db) => {
      await db.query(`SET LOCAL TIME ZONE '${zone}'`);
      return selectInstants(db, [INSTANTS]);
    });
    expect(rows.map((row) => row.instant)).toEqual(INSTANTS);
  },
);
