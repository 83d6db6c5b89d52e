import type { SampleCommunity } from './community';

export const seedRequests = (_sample: SampleCommunity): Promise<void> => Promise.resolve();
