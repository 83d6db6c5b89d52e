import { runSql } from '../database';
import { seedCommunity, type SampleTarget } from './community';
import { seedEvents } from './events';
import { seedModeration } from './moderation';
import { backdateEventNotifications } from './notifications';
import { seedOffers } from './offers';
import { seedPosts } from './posts';
import { seedRequests } from './requests';

export { SAMPLE_LOGINS } from './people';

/** Creates the sample community through the API. Does nothing if the database has any user. */
export const seedSampleCommunity = async (target: SampleTarget): Promise<void> => {
  const users = await runSql(target.databaseUrl, 'SELECT id FROM users LIMIT 1');
  if (users.length > 0) return;

  const sample = await seedCommunity(target);
  await seedRequests(sample);
  await seedOffers(sample);
  await seedEvents(sample);
  await seedPosts(sample);
  await seedModeration(sample);
  await backdateEventNotifications(sample);
};
