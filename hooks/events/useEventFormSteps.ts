import { useState } from 'react';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { EventFormValues } from '@/lib/form/eventForm';

const STEPS = ['basics', 'schedule', 'fundraising', 'preview'] as const;

const STEP_FIELDS: Record<(typeof STEPS)[number], (keyof EventFormValues)[]> = {
  basics: ['type', 'title', 'description', 'committee_id'],
  schedule: ['starts_at', 'ends_at', 'location'],
  fundraising: ['goal_amount', 'donation_url'],
  preview: [],
};

/** Divides `form` into steps. A step must be valid before the next one opens. */
export const useEventFormSteps = (form: SchemaForm<EventFormValues>) => {
  const [stepIndex, setStepIndex] = useState(0);
  const steps = STEPS.filter((step) => step !== 'fundraising' || form.values.type === 'fundraiser');
  const currentStep = steps[stepIndex] ?? 'preview';

  return {
    steps,
    stepIndex,
    currentStep,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    showNextStep: () => {
      if (form.validateFields(STEP_FIELDS[currentStep])) setStepIndex(stepIndex + 1);
    },
  };
};
