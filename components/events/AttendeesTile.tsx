import {
  eventRoutes,
  RSVP_ANSWERS,
  type CommunityEvent,
  type RsvpAnswer,
} from '@hourkin/domain/api/events';
import { acceptsRsvps } from '@hourkin/domain/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { PagedSection } from './PagedSection';

interface AttendeesTileProps {
  event: CommunityEvent;
}

export const AttendeesTile = ({ event }: AttendeesTileProps) => {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<RsvpAnswer>('yes');
  const query = usePagedQuery(eventRoutes.listRsvps, {
    params: { id: event.id },
    query: { answer },
  });

  return (
    <Tile label={t(acceptsRsvps(event) ? 'events.rsvp.title' : 'events.rsvp.closedTitle')}>
      <SegmentedControl
        label={t('events.rsvp.filterLabel')}
        options={RSVP_ANSWERS.map((value) => ({
          value,
          label: t('events.rsvp.answerWithCount', {
            answer: t(`events.rsvp.choices.${value}`),
            total: event.rsvp_counts[value],
          }),
        }))}
        value={answer}
        onChange={setAnswer}
      />
      <PagedSection query={query} emptyMessage={t(`events.rsvp.empty.${answer}`)}>
        {(rsvps) => (
          <Row gap="none" isWrapping>
            {rsvps.map(({ member }) => (
              <Touchable key={member.id} href={`/members/${member.id}`} style={styles.attendee}>
                <Avatar member={member} size={30} />
                <Text variant="secondary">{member.display_name}</Text>
              </Touchable>
            ))}
          </Row>
        )}
      </PagedSection>
    </Tile>
  );
};

const styles = StyleSheet.create({
  // Two names share a line, unless one of them needs more than half of it.
  attendee: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingEnd: spacing.sm,
    borderRadius: radii.button,
  },
});
