import type { CommunityEvent } from '@hourkin/domain/api/events';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { FormError } from '@/components/form/FormError';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Row';
import { useEventFormSteps } from '@/hooks/events/useEventFormSteps';
import { useNewEventForm, type NewEventDefaults } from '@/hooks/events/useNewEventForm';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { EventBasicFields, EventFundraisingFields, EventScheduleFields } from './EventFields';
import { EventPreview } from './EventPreview';
import { EventPublishedScreen } from './EventPublishedScreen';
import { StepProgress } from './StepProgress';

export const NewEventScreen = (defaults: NewEventDefaults) => {
  const { t } = useTranslation();
  const router = useRouter();
  const closeForm = useCloseForm();
  const [publishedEvent, setPublishedEvent] = useState<CommunityEvent>();

  const handleCreated = (event: CommunityEvent) => {
    if (event.status === 'published') return setPublishedEvent(event);
    closeForm(t('events.proposals.sent'), () => router.replace(`/events/${event.id}`));
  };

  const { form, committees, committee, currency, canPublish } = useNewEventForm(
    defaults,
    handleCreated,
  );
  const {
    steps,
    stepIndex,
    currentStep,
    scrollViewRef,
    isSubmitDelayed,
    showPreviousStep,
    showNextStep,
  } = useEventFormSteps(form);
  useHardwareBack(stepIndex > 0 && !publishedEvent, showPreviousStep);
  if (publishedEvent) return <EventPublishedScreen event={publishedEvent} />;

  const mode = canPublish ? 'publish' : 'propose';
  const isLastStep = currentStep === 'preview';

  return (
    <Screen
      ref={scrollViewRef}
      kind="detail"
      title={t(canPublish ? 'events.create' : 'events.propose')}
      fallbackHref="/events"
      gap="xl"
      footer={
        <>
          {isLastStep && <FormError message={form.formError} />}
          <Row isWrapping>
            {stepIndex > 0 && (
              <Button
                variant="secondary"
                label={t('events.form.previous')}
                isDisabled={form.isSubmitting}
                onPress={showPreviousStep}
                style={styles.previousButton}
              />
            )}
            <Button
              label={isLastStep ? t(`events.form.submit.${mode}`) : t('events.form.next')}
              isDisabled={isSubmitDelayed}
              isLoading={form.isSubmitting}
              onPress={isLastStep ? form.submit : showNextStep}
              style={styles.nextButton}
            />
          </Row>
        </>
      }
    >
      <StepProgress
        stepNames={steps.map((step) => t(`events.form.steps.${step}`))}
        currentIndex={stepIndex}
      />
      {stepIndex === 0 && <DraftNotice form={form} />}
      {isLastStep ? (
        <>
          <EventPreview values={form.values} committee={committee} currency={currency} />
          <Callout tone="brand" message={t(`events.form.notes.${mode}`)} />
        </>
      ) : (
        // The return key opens the next step instead of submitting.
        <Form form={{ ...form, submit: showNextStep }}>
          {currentStep === 'basics' && <EventBasicFields form={form} committees={committees} />}
          {currentStep === 'schedule' && <EventScheduleFields form={form} />}
          {currentStep === 'fundraising' && (
            <EventFundraisingFields form={form} currency={currency} />
          )}
        </Form>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  previousButton: { flexGrow: 1 },
  nextButton: { flexGrow: 8 },
});
