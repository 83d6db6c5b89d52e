/** A SQL expression for a request's or class's title; NULL when `viewerIdSql` may not see it. */
export const buildVisibleTitleSql = (subjectIdSql: string, viewerIdSql: string): string => `
  coalesce(
    (SELECT titled.title FROM requests titled WHERE titled.id = ${subjectIdSql}
      AND (titled.addressee_id IS NULL
        OR ${viewerIdSql} IN (titled.requester_id, titled.addressee_id))),
    (SELECT titled.title FROM class_offers titled WHERE titled.id = ${subjectIdSql}))`;
