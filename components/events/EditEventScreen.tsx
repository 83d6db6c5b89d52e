import { NewEventSchema } from '@hourkin/domain/api/eventFields';
import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import { acceptsRsvps, canOrganize, canPerformAction, hasEnded } from '@hourkin/domain/events';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';
import { useEventViewer } from '@/hooks/events/useEventViewer';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toEventFormInput, toEventFormValues, UpcomingEventSchema } from '@/lib/form/eventForm';
import { EventBasicFields, EventFundraisingFields, EventScheduleFields } from './EventFields';

interface EditEventScreenProps {
  event: CommunityEvent;
}

export const EditEventScreen = ({ event }: EditEventScreenProps) => {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const viewer = useEventViewer();
  const committees = useCommitteeList().data ?? [];
  const eventHref = `/events/${event.id}`;
  const goBack = useGoBack(eventHref);
  const updateEvent = useCommand(eventRoutes.updateEvent);

  const form = useSchemaForm({
    schema: hasEnded(event) ? NewEventSchema : UpcomingEventSchema,
    defaultValues: toEventFormValues(event),
    toInput: (values) => toEventFormInput(values, event.currency),
    draftName: `event.${event.id}`,
    onSubmit: async (body) => {
      await updateEvent({ params: { id: event.id }, body });
      closeForm(t('events.form.saved'), goBack);
    },
  });

  const canEdit = canPerformAction(viewer, 'edit', event);
  const canMoveTo = (committee: CommunityEvent['committee']) =>
    event.status === 'proposed' || canOrganize(viewer, committee);

  return (
    <Screen
      kind="detail"
      title={t('events.detail.edit')}
      fallbackHref={eventHref}
      gap="lg"
      footer={canEdit && <SubmitButton form={form} label={t('events.form.submit.edit')} />}
    >
      {canEdit ? (
        <>
          <DraftNotice form={form} />
          {acceptsRsvps(event) && <Callout tone="brand" message={t('events.form.notes.edit')} />}
          <Form form={form}>
            <EventBasicFields
              form={form}
              committees={committees.filter(canMoveTo)}
              isCommitteeOptional={canMoveTo(null)}
            />
            <EventScheduleFields form={form} />
            {form.values.type === 'fundraiser' && (
              <EventFundraisingFields form={form} currency={event.currency} />
            )}
          </Form>
        </>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('events.form.lockedTitle')}
          message={t('events.form.lockedMessage')}
          action={{ label: t('events.form.backToEvent'), onPress: goBack }}
        />
      )}
    </Screen>
  );
};
