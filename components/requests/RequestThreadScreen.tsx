import { messageRoutes } from '@hourkin/domain/api/messages';
import type { HelpRequest } from '@hourkin/domain/api/requests';
import { getCounterpart, hasThread } from '@hourkin/domain/requestParties';
import { useTranslation } from 'react-i18next';
import { ThreadScreen } from '@/components/messages/ThreadScreen';
import { Screen } from '@/components/navigation/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/AccountContext';
import { getFirstName } from '@/lib/format/names';

interface RequestThreadScreenProps {
  request: HelpRequest;
}

export const RequestThreadScreen = ({ request }: RequestThreadScreenProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const counterpart = getCounterpart(request, user.id);
  const requestHref = `/requests/${request.id}`;

  if (!counterpart || !hasThread(request, user.id)) {
    return (
      <Screen
        kind="detail"
        title={t('messages.title')}
        eyebrow={request.title}
        fallbackHref={requestHref}
      >
        <EmptyState
          icon="chatbubbles-outline"
          title={t('requests.thread.closedTitle')}
          message={t('requests.thread.closedMessage')}
          action={{ label: t('requests.backToRequest'), href: requestHref }}
        />
      </Screen>
    );
  }

  return (
    <ThreadScreen
      routes={messageRoutes}
      subjectId={request.id}
      title={counterpart.display_name}
      eyebrow={request.title}
      emptyMessage={t('requests.thread.empty', { name: getFirstName(counterpart.display_name) })}
      fallbackHref={requestHref}
    />
  );
};
