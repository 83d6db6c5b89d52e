import { buildRequestVisibleSql } from '../requests/visibility';

/** A SQL expression for a request's or class's title; NULL when `viewerIdSql` may not see it. */
export const buildVisibleTitleSql = (subjectIdSql: string, viewerIdSql: string): string => `
  coalesce(
    (SELECT titled.title FROM requests titled WHERE titled.id = ${subjectIdSql}
      AND ${buildRequestVisibleSql('titled', viewerIdSql)}),
    (SELECT titled.title FROM class_offers titled WHERE titled.id = ${subjectIdSql}))`;
