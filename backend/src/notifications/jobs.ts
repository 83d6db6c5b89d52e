import type { Job } from '../jobs/job';
import { notifyCommunityJob } from './delivery';

export const notificationJobs: Job[] = [notifyCommunityJob];
