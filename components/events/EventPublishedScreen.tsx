import type { CommunityEvent } from '@hourkin/domain/api/events';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { InkCard } from '@/components/brand/InkCard';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getEventPostHref } from '@/lib/links';
import { EventSummary } from './EventSummary';

interface EventPublishedScreenProps {
  event: CommunityEvent;
}

/** Ends the creation of an event with the offer to announce it. */
export const EventPublishedScreen = ({ event }: EventPublishedScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen
      kind="detail"
      title={t('events.announce.title')}
      fallbackHref="/events"
      gap="lg"
      footer={
        <>
          <Button
            label={t('events.announce.confirm')}
            onPress={() => router.replace(getEventPostHref(event.id))}
          />
          <Button
            variant="ghost"
            label={t('form.cancel')}
            onPress={() => router.replace(`/events/${event.id}`)}
          />
        </>
      }
    >
      <InkCard>
        <EventSummary event={event} />
      </InkCard>
      <EmptyState
        icon="megaphone-outline"
        title={t('events.announce.prompt')}
        message={t('events.announce.message')}
      />
    </Screen>
  );
};
