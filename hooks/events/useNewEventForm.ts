import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import { canOrganize } from '@hourkin/domain/events';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createEventFormValues, toEventFormInput, UpcomingEventSchema } from '@/lib/form/eventForm';
import { useEventViewer } from './useEventViewer';
import { useOrganizerRole } from './useOrganizerRole';

export interface NewEventDefaults {
  committeeId?: string;
  /** A `YYYY-MM-DD` day. */
  date?: string;
}

/** Publishes the event if the user may organize the chosen committee's, and else proposes it. */
export const useNewEventForm = (
  { committeeId, date }: NewEventDefaults,
  onCreated: (event: CommunityEvent) => void,
) => {
  const viewer = useEventViewer();
  const { id: communityId, currency } = useCurrentCommunity();
  const committees = useCommitteeList().data ?? [];
  const { defaultCommitteeId } = useOrganizerRole(committeeId);
  const createEvent = useCommand(eventRoutes.createEvent);
  const proposeEvent = useCommand(eventRoutes.proposeEvent);

  // A draft can name a committee that has since been deleted. It counts as no committee.
  const findCommittee = (id: string | null | undefined) =>
    committees.find((committee) => committee.id === id) ?? null;

  const form = useSchemaForm({
    schema: UpcomingEventSchema,
    defaultValues: createEventFormValues(defaultCommitteeId, date),
    toInput: (values) => toEventFormInput(values, currency),
    draftName: ['event.new', committeeId, date].filter(Boolean).join('.'),
    onSubmit: async (details) => {
      const committee = findCommittee(details.committee_id);
      const sendEvent = canOrganize(viewer, committee) ? createEvent : proposeEvent;
      const body = { ...details, committee_id: committee?.id };
      onCreated(await sendEvent({ params: { id: communityId }, body }));
    },
  });

  const committee = findCommittee(form.values.committee_id);
  const canPublish = canOrganize(viewer, committee);
  return { form, committees, committee, currency, canPublish };
};
