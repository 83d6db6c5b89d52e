import type { SampleCommunity } from './community';

export const seedModeration = (_sample: SampleCommunity): Promise<void> => Promise.resolve();
