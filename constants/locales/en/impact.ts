import { sharedImpact } from '@hourkin/domain/locales/en/impact';

export const impact = {
  ...sharedImpact,
  introduction: 'What your community has done, ready for a funder. The PDF names nobody.',
  summary: 'Clock hours, by the members of {{community}}',
  noHours: 'No hours were credited for these dates. Choose a longer period to see more.',
  pdf: { download: 'Download PDF', fileName: 'impact-report-{{from}}-to-{{to}}.pdf' },
  downloads: {
    title: 'Spreadsheets',
    hint: 'The spreadsheets hold names and e-mail addresses, so share them with care.',
    ledger: 'Ledger spreadsheet',
    ledgerHint: 'A CSV of every entry in these dates',
    ledgerFileName: 'ledger-{{from}}-to-{{to}}.csv',
    members: 'Members spreadsheet',
    membersHint: 'A CSV of everyone, with today’s balances',
    membersFileName: 'members.csv',
  },
} as const;
