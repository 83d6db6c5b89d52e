const GIVEN_SQL = `sum(CASE side WHEN 'given' THEN minutes ELSE 0 END)`;
const RECEIVED_SQL = `sum(CASE side WHEN 'received' THEN -minutes ELSE 0 END)`;

/** For each table of running totals: its rows, and the same rows summed from their source. */
const QUERIES_BY_TABLE = {
  ledger_totals: {
    storedSql: 'SELECT *, given_minutes - received_minutes FROM ledger_totals',
    summedSql: `
      SELECT community_id, user_id, ${GIVEN_SQL}, ${RECEIVED_SQL}, sum(minutes)
      FROM ledger_entries GROUP BY 1, 2`,
  },
  ledger_month_totals: {
    storedSql: 'SELECT * FROM ledger_month_totals',
    summedSql: `
      SELECT community_id, user_id, ${GIVEN_SQL}, ${RECEIVED_SQL}, to_char(worked_on, 'YYYY-MM')
      FROM ledger_entries GROUP BY 1, 2, 5`,
  },
  ledger_skill_totals: {
    storedSql: 'SELECT * FROM ledger_skill_totals',
    summedSql: `
      SELECT community_id, user_id, skill, sum(clock_minutes)
      FROM ledger_entries WHERE side = 'given' GROUP BY 1, 2, 3`,
  },
  rating_totals: {
    storedSql: `
      SELECT community_id, user_id, rating_count, star_count
      FROM rating_totals WHERE rating_count <> 0`,
    summedSql: `
      SELECT community_id, to_id, count(*), sum(stars)
      FROM reviews WHERE is_published AND entered_by IS NULL GROUP BY 1, 2`,
  },
};

export const TOTALS_TABLES = Object.keys(QUERIES_BY_TABLE);

/** Returns the names of the tables whose running totals differ from the sums. */
export const listMismatchedTotals = async (server) => {
  const checks = Object.entries(QUERIES_BY_TABLE).map(
    ([table, { storedSql, summedSql }]) => `
      SELECT '${table}' AS name
      WHERE EXISTS (${storedSql} EXCEPT ${summedSql}) OR EXISTS (${summedSql} EXCEPT ${storedSql})`,
  );
  const rows = await server.runSql(checks.join(' UNION ALL '));
  return rows.map((row) => row.name);
};
