import type { SampleCommunity } from './community';

export const seedPosts = (_sample: SampleCommunity): Promise<void> => Promise.resolve();
