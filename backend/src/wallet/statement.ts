import type { DateRange } from '@hourkin/domain/api/dateRange';
import type { StatementSummary } from '@hourkin/domain/api/wallet';
import type { ExchangeType } from '@hourkin/domain/ledger';
import { SKILLS, type Skill } from '@hourkin/domain/skills';
import type { MemberContext } from '../context';
import { defineQuery } from '../db/query';

export interface StatementLine {
  worked_on: string;
  skill: Skill;
  subject_type: ExchangeType;
  clock_minutes: number;
}

/** A correction has the day and skill of the credit that it lowers, so it nets into that line. */
const selectStatementLines = defineQuery<StatementLine>(`
  SELECT worked_on, skill, subject_type, sum(clock_minutes) AS clock_minutes
  FROM ledger_entries
  WHERE community_id = $1 AND user_id = $2 AND side = 'given' AND worked_on BETWEEN $3 AND $4
  GROUP BY worked_on, skill, subject_type HAVING sum(clock_minutes) > 0
  ORDER BY worked_on, skill, subject_type`);

export const listStatementLines = (
  { db, communityId, userId }: MemberContext,
  { from, to }: DateRange,
): Promise<StatementLine[]> => selectStatementLines(db, [communityId, userId, from, to]);

const sumClockMinutes = (lines: StatementLine[]): number =>
  lines.reduce((sum, line) => sum + line.clock_minutes, 0);

export const summarizeStatement = (lines: StatementLine[]): StatementSummary => ({
  clock_minutes: sumClockMinutes(lines),
  day_count: new Set(lines.map((line) => line.worked_on)).size,
  categories: SKILLS.map((skill) => ({
    skill,
    clock_minutes: sumClockMinutes(lines.filter((line) => line.skill === skill)),
  }))
    .filter((category) => category.clock_minutes > 0)
    .sort((first, second) => second.clock_minutes - first.clock_minutes),
});
