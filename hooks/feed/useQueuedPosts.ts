import { useShallow } from 'zustand/react/shallow';
import { useCurrentUser } from '@/contexts/AccountContext';
import { parseOutboxEntries, selectOutboxEntries, type QueuedPost } from '@/lib/feed/outbox';
import { useDraftStore } from '@/lib/stores/drafts';

/** The current user's unsent posts in all communities, oldest first. */
export const useQueuedPosts = (): QueuedPost[] => {
  const { id } = useCurrentUser();
  const entries = useDraftStore(useShallow((drafts) => selectOutboxEntries(drafts, id)));
  return parseOutboxEntries(entries);
};
