import type { ThreadRoutes } from '@hourkin/domain/api/messages';
import type { Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { QueryView } from '@/components/navigation/QueryView';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Stack';
import { useThread } from '@/hooks/messages/useThread';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';

interface ThreadScreenProps {
  routes: ThreadRoutes;
  /** The id of the request or class. */
  subjectId: string;
  title: string;
  eyebrow?: string;
  /** Says what the thread is for and who can read it. */
  emptyMessage: string;
  fallbackHref: Href;
}

export const ThreadScreen = ({ routes, subjectId, emptyMessage, ...frame }: ThreadScreenProps) => {
  const { t } = useTranslation();
  const query = useThread(routes, subjectId);
  const scrollRef = useRef<ScrollView>(null);
  const scrollToNewest = () => scrollRef.current?.scrollToEnd({ animated: false });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => listener.remove();
  }, []);

  return (
    <Screen
      {...frame}
      ref={scrollRef}
      kind="detail"
      footer={query.data && <MessageComposer route={routes.sendMessage} subjectId={subjectId} />}
    >
      <QueryView query={query}>
        {(messages) => (
          <>
            {messages.length === 0 && (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('messages.emptyTitle')}
                message={emptyMessage}
              />
            )}
            {query.hasNextPage && (
              <Button
                variant="ghost"
                label={t('messages.showEarlier')}
                onPress={query.fetchNextPage}
              />
            )}
            <Stack role="log" aria-live="polite">
              {[...messages].reverse().map((message) => (
                <View
                  key={message.id}
                  onLayout={message === messages[0] ? scrollToNewest : undefined}
                >
                  <MessageBubble message={message} />
                </View>
              ))}
            </Stack>
          </>
        )}
      </QueryView>
    </Screen>
  );
};
