import { accountsMigration } from './01-accounts';
import { communitiesMigration } from './02-communities';
import { notificationsMigration } from './03-notifications';
import { requestsMigration } from './04-requests';
import { ledgerMigration } from './05-ledger';
import { offersMigration } from './06-offers';
import { messagesMigration } from './07-messages';
import { eventsMigration } from './08-events';
import { mediaMigration } from './09-media';
import { postsMigration } from './10-posts';
import { moderationMigration } from './11-moderation';
import { jobsMigration } from './12-jobs';
import { totalsMigration } from './13-totals';
import { memberIndexesMigration } from './14-memberIndexes';
import { donationCurrencyMigration } from './15-donationCurrency';

export const migrations = [
  accountsMigration,
  communitiesMigration,
  notificationsMigration,
  requestsMigration,
  ledgerMigration,
  offersMigration,
  messagesMigration,
  eventsMigration,
  mediaMigration,
  postsMigration,
  moderationMigration,
  jobsMigration,
  totalsMigration,
  memberIndexesMigration,
  donationCurrencyMigration,
];
