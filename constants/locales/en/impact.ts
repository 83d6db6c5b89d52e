import { sharedImpact } from '@hourkin/domain/locales/en/impact';

export const impact = {
  ...sharedImpact,
  summary: 'Clock hours, by the members of {{community}}',
  noHours: 'No hours were credited for these dates. Choose a longer period to see more.',
  downloads: {
    title: 'Download',
    hint: 'The spreadsheets hold names and e-mail addresses, so share them with care.',
    report: 'Report for a funder',
    reportHint: 'A PDF of these figures. It names nobody.',
    reportFileName: 'impact-report-{{from}}-to-{{to}}.pdf',
    ledger: 'Ledger spreadsheet',
    ledgerHint: 'A CSV of every entry in these dates',
    ledgerFileName: 'ledger-{{from}}-to-{{to}}.csv',
    members: 'Members spreadsheet',
    membersHint: 'A CSV of everyone, with today’s balances',
    membersFileName: 'members.csv',
  },
} as const;
