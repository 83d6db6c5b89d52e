/** The columns `title` and `note`, for a query that aliases `ledger_entries` as `entry`. */
export const ENTRY_TEXT_COLUMNS_SQL = `
  coalesce(
    (SELECT title FROM requests WHERE id = entry.subject_id),
    (SELECT title FROM class_offers WHERE id = entry.subject_id),
    '') AS title,
  (SELECT note FROM ledger_corrections WHERE id = entry.ref_id) AS note`;
