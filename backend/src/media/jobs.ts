import type { Job } from '../jobs/job';
import { deleteFilesJob, sweepUploadsJob } from './deletion';

export const mediaJobs: Job[] = [deleteFilesJob, sweepUploadsJob];
