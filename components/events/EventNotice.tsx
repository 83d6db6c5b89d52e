import type { CommunityEvent } from '@hourkin/domain/api/events';
import { canPerformAction } from '@hourkin/domain/events';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { useEventViewer } from '@/hooks/events/useEventViewer';
import { useHasEnded } from '@/hooks/events/useHasEnded';

interface EventNoticeProps {
  event: CommunityEvent;
}

const NOTICE_STYLES = {
  review: { tone: 'accent', icon: 'bulb-outline' },
  proposed: { tone: 'accent', icon: 'hourglass-outline' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo-outline' },
  cancelled: { tone: 'danger', icon: 'close-circle-outline' },
  ended: { tone: 'neutral', icon: 'checkmark-circle-outline' },
} as const;

/** Explains why an event takes no answers. Renders nothing for an upcoming, published event. */
export const EventNotice = ({ event }: EventNoticeProps) => {
  const { t } = useTranslation();
  const hasEnded = useHasEnded(event);
  const viewer = useEventViewer();

  const getNoticeName = () => {
    if (canPerformAction(viewer, 'decide', event)) return 'review';
    if (event.status !== 'published') return event.status;
    return hasEnded ? 'ended' : null;
  };
  const noticeName = getNoticeName();
  if (!noticeName) return null;

  return (
    <Callout
      {...NOTICE_STYLES[noticeName]}
      title={t(`events.notices.${noticeName}.title`, { name: event.author.display_name })}
      message={
        noticeName === 'declined' && event.decline_note
          ? t('events.notices.quotedNote', { note: event.decline_note })
          : t(`events.notices.${noticeName}.message`)
      }
    />
  );
};
