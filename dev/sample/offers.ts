import type { SampleCommunity } from './community';

export const seedOffers = (_sample: SampleCommunity): Promise<void> => Promise.resolve();
