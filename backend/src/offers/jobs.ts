import type { Job } from '../jobs/job';

export const offerJobs: Job[] = [];
