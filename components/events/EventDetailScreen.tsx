import type { CommunityEvent } from '@hourkin/domain/api/events';
import {
  canPerformAction,
  getDisplayType,
  isFundraising,
  isPublicStatus,
} from '@hourkin/domain/events';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/navigation/Screen';
import { MenuSheet, type MenuItem } from '@/components/sheet/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { useEventViewer } from '@/hooks/events/useEventViewer';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import type { QueryState } from '@/lib/api/queryState';
import { useAcceptsRsvps } from '@/hooks/events/useAcceptsRsvps';
import { useHasEnded } from '@/hooks/events/useHasEnded';
import { AttendeesTile } from './AttendeesTile';
import { DonationsTile } from './DonationsTile';
import { EVENT_TYPE_ICONS } from './eventIcons';
import { EventLinksGroup } from './EventLinksGroup';
import { EventNotice } from './EventNotice';
import { EventScheduleCard } from './EventScheduleCard';
import { EventSheets, type EventSheetName } from './EventSheets';
import { FundraisingCard } from './FundraisingCard';
import { ProposalDecision } from './ProposalDecision';
import { RsvpChoices } from './RsvpChoices';

interface EventDetailScreenProps {
  event: CommunityEvent;
  query: QueryState<CommunityEvent>;
}

export const EventDetailScreen = ({ event, query }: EventDetailScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const hasEnded = useHasEnded(event);
  const canRsvp = useAcceptsRsvps(event);
  const viewer = useEventViewer();
  const { openSheet, getSheetProps } = useActiveSheet<EventSheetName | 'menu'>();
  const type = getDisplayType(event);
  const isPublic = isPublicStatus(event.status);
  const canCancel = canPerformAction(viewer, 'cancel', event) && !hasEnded;

  const menuItems: (MenuItem | false)[] = [
    canPerformAction(viewer, 'edit', event) && {
      icon: 'create-outline',
      label: t('events.detail.edit'),
      onPress: () => router.push(`/events/${event.id}/edit`),
    },
    canCancel && {
      icon: 'close-circle-outline',
      label: t('events.detail.cancel'),
      isDestructive: true,
      onPress: () => openSheet('cancel'),
    },
    canPerformAction(viewer, 'withdraw', event) && {
      icon: 'arrow-undo-outline',
      label: t('events.proposals.withdraw'),
      isDestructive: true,
      onPress: () => openSheet('withdraw'),
    },
  ];

  const footer = canPerformAction(viewer, 'decide', event) ? (
    <ProposalDecision
      proposalId={event.id}
      onPublished={() => openSheet('announce')}
      onDecline={() => openSheet('decline')}
    />
  ) : (
    canRsvp && <RsvpChoices event={event} />
  );

  return (
    <>
      <Screen
        kind="detail"
        title={event.title}
        eyebrow={<IconLabel icon={EVENT_TYPE_ICONS[type]} label={t(`events.types.${type}`)} />}
        fallbackHref="/events"
        onRefresh={query.refetch}
        headerAction={
          menuItems.some(Boolean) && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('events.detail.menu')}
              onPress={() => openSheet('menu')}
            />
          )
        }
        footer={footer}
      >
        <OfflineBanner query={query} />
        <EventNotice event={event} />
        <EventScheduleCard event={event} />
        {event.description ? <Text selectable>{event.description}</Text> : null}
        {isFundraising(event) && <FundraisingCard event={event} />}
        {isFundraising(event) && isPublic && <DonationsTile event={event} />}
        {isPublic && <AttendeesTile event={event} />}
        <EventLinksGroup event={event} />
      </Screen>
      <MenuSheet {...getSheetProps('menu')} title={t('events.detail.menu')} items={menuItems} />
      <EventSheets event={event} getSheetProps={getSheetProps} />
    </>
  );
};
