import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { EventFormValues } from '@/lib/form/eventForm';

const DOUBLE_PRESS_INTERVAL_MS = 500;
const STEPS = ['basics', 'schedule', 'fundraising', 'preview'] as const;

const STEP_FIELDS: Record<(typeof STEPS)[number], (keyof EventFormValues)[]> = {
  basics: ['type', 'title', 'description', 'committee_id'],
  schedule: ['starts_at', 'ends_at', 'location'],
  fundraising: ['goal_amount', 'donation_url'],
  preview: [],
};

/** Divides `form` into steps. A step must be valid before the next one opens. */
export const useEventFormSteps = (form: SchemaForm<EventFormValues>) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = STEPS.filter((step) => step !== 'fundraising' || form.values.type === 'fundraiser');
  const currentStep = steps[stepIndex] ?? 'preview';
  const debouncedStep = useDebouncedValue(currentStep, DOUBLE_PRESS_INTERVAL_MS);

  const showStep = (index: number) => {
    setStepIndex(index);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  };

  return {
    steps,
    stepIndex,
    currentStep,
    scrollViewRef,
    // The submit button replaces Next, so a double press would otherwise skip the preview.
    isSubmitDelayed: currentStep === 'preview' && debouncedStep !== 'preview',
    showPreviousStep: () => showStep(stepIndex - 1),
    showNextStep: () => {
      if (form.validateFields(STEP_FIELDS[currentStep])) showStep(stepIndex + 1);
    },
  };
};
