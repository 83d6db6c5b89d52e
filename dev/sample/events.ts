import type { SampleCommunity } from './community';

export const seedEvents = (_sample: SampleCommunity): Promise<void> => Promise.resolve();
