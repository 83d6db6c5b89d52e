import type { ChangeKind } from '@hourkin/domain/changes';
import { invalidateQueries } from '@/lib/api/queries';

/** Longer than the changes of one commit take to arrive. */
const MIN_REFETCH_DELAY_MS = 150;
const REFETCH_JITTER_MS = 650;

const pendingKinds = new Set<ChangeKind>();

const refetchPendingKinds = (): void => {
  invalidateQueries([...pendingKinds]);
  pendingKinds.clear();
};

/**
 * Refetches the queries on screen that depend on `kind`, after a random delay. The delay merges a
 * burst of changes into one refetch, and spreads the requests of a large community over time.
 */
export const scheduleRefetch = (kind: ChangeKind): void => {
  if (pendingKinds.size === 0)
    setTimeout(refetchPendingKinds, MIN_REFETCH_DELAY_MS + Math.random() * REFETCH_JITTER_MS);
  pendingKinds.add(kind);
};
