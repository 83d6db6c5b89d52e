import type { ThreadRoutes } from '@hourkin/domain/api/messages';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useCurrentUser } from '@/contexts/AccountContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { sendCommand } from '@/lib/api/commands';

/** Loads a thread, newest message first, and marks it as read while its screen is focused. */
export const useThread = (routes: ThreadRoutes, subjectId: string) => {
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const query = usePagedQuery(routes.listMessages, { params: { id: subjectId } });
  const newestIncomingId = query.data?.find((message) => message.author_id !== user.id)?.id;
  const canMarkRead = isFocused && query.errorMessage === null;

  useEffect(() => {
    if (!canMarkRead || !newestIncomingId) return;
    const input = { params: { id: subjectId }, body: { message_id: newestIncomingId } };
    // After a failure the messages stay unread until the next visit, so there is nothing to show.
    sendCommand(routes.markMessagesRead, input).catch(() => undefined);
  }, [routes, subjectId, canMarkRead, newestIncomingId]);

  return query;
};
