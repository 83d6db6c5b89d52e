import {
  eventRoutes,
  RSVP_ANSWERS,
  type CommunityEvent,
  type RsvpAnswer,
} from '@hourkin/domain/api/events';
import { acceptsRsvps } from '@hourkin/domain/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGrid } from '@/components/ui/MemberGrid';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Tile } from '@/components/ui/Tile';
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
        {(rsvps) => <MemberGrid members={rsvps.map(({ member }) => member)} />}
      </PagedSection>
    </Tile>
  );
};
