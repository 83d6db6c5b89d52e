import type { CommunityEvent } from '@hourkin/domain/api/events';
import { isFundraising } from '@hourkin/domain/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { EventHeading } from './EventHeading';
import { FundraisingProgress, type FundraisingProgressProps } from './FundraisingProgress';

interface EventSummaryProps {
  event: FundraisingProgressProps['event'] &
    Pick<CommunityEvent, 'title' | 'type' | 'status' | 'starts_at' | 'location' | 'committee'>;
  /** Ends the row of tags. */
  trailing?: ReactNode;
}

/** The content of an event's card. It needs no saved event, so the form's preview uses it too. */
export const EventSummary = ({ event, trailing }: EventSummaryProps) => {
  const { t } = useTranslation();
  const { status, committee } = event;
  const isFundraiser = isFundraising(event);
  const hasTagRow = status !== 'published' || isFundraiser || Boolean(committee ?? trailing);

  return (
    <>
      <EventHeading event={event} detail={event.location} />
      {hasTagRow && (
        <Row isWrapping>
          {status !== 'published' && (
            <Tag
              label={t(`events.statuses.${status}`)}
              tone={status === 'cancelled' ? 'danger' : 'neutral'}
            />
          )}
          {isFundraiser && <Tag label={t('events.types.fundraiser')} tone="accent" />}
          {committee && <Tag label={committee.name} />}
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </Row>
      )}
      {(event.goal_amount !== null || event.raised_amount > 0) && (
        <FundraisingProgress event={event} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  trailing: { maxWidth: '100%', marginStart: 'auto' },
});
