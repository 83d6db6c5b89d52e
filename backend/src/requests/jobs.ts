import type { Job } from '../jobs/job';

export const requestJobs: Job[] = [];
