import type { DateRange } from '@hourkin/domain/api/dateRange';
import type { LedgerEntry } from '@hourkin/domain/api/wallet';
import type { MemberContext } from '../context';
import { MIN_UUID } from '../db/pagination';
import { defineQuery } from '../db/query';
import { getTranslator } from '../i18n';
import { ENTRY_TEXT_COLUMNS_SQL } from '../ledger/entryColumns';
import { convertToHours, generateCsv } from './csv';

type LedgerCsvRow = Omit<LedgerEntry, 'community_id' | 'counterparty' | 'side' | 'subject_type'> & {
  clock_minutes: number;
  display_name: string | null;
};

const COLUMNS = [
  'workedOn',
  'member',
  'title',
  'category',
  'reason',
  'hours',
  'minutes',
  'clockHours',
  'note',
  'recordedAt',
  'memberId',
  'subjectId',
  'refId',
] as const;

/** The rows of one `ref_id` sort together, so a transfer that commits meanwhile is never split. */
const selectLedgerBatch = defineQuery<LedgerCsvRow>(`
  SELECT entry.id, entry.user_id, entry.ref_id, entry.subject_id, entry.reason, entry.skill,
    entry.minutes, entry.clock_minutes, entry.worked_on, entry.created_at,
    ${ENTRY_TEXT_COLUMNS_SQL},
    (SELECT display_name FROM users WHERE id = entry.user_id) AS display_name
  FROM ledger_entries entry
  WHERE entry.community_id = $1 AND entry.worked_on <= $2
    AND (entry.worked_on, entry.created_at, entry.ref_id, entry.id) > ($3, $4, $5, $6)
  ORDER BY entry.worked_on, entry.created_at, entry.ref_id, entry.id LIMIT $7`);

export const generateLedgerCsv = (
  { db, communityId, language }: MemberContext,
  { from, to }: DateRange,
): AsyncGenerator<string> => {
  const t = getTranslator(language);
  // Calling t() for each cell would take most of the time of a large export.
  const skillLabels = t('skills', { returnObjects: true });
  const reasonLabels = t('impact.csv.reasons', { returnObjects: true });
  const formerMember = t('communities.formerMember');

  return generateCsv<LedgerCsvRow>({
    header: COLUMNS.map((column) => t(`impact.csv.columns.${column}`)),
    selectBatch: (lastRow, rowLimit) => {
      const keyset = lastRow
        ? [lastRow.worked_on, lastRow.created_at, lastRow.ref_id, lastRow.id]
        : [from, '-infinity', MIN_UUID, MIN_UUID];
      return selectLedgerBatch(db, [communityId, to, ...keyset, rowLimit]);
    },
    toRecord: (row) => [
      row.worked_on,
      row.display_name ?? formerMember,
      row.title,
      skillLabels[row.skill],
      reasonLabels[row.reason],
      convertToHours(row.minutes),
      row.minutes,
      convertToHours(row.clock_minutes),
      row.note,
      row.created_at,
      row.user_id,
      row.subject_id,
      row.ref_id,
    ],
  });
};
