import { normalizeDigits } from '@hourkin/domain/text';
import { StepperField } from './StepperField';
import type { FieldProps } from './useField';

interface CountFieldProps extends FieldProps<number> {
  min: number;
  max: number;
}

const parseCount = (text: string): number => {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
};

/** Emits NaN for text that is not a whole number. `min` and `max` limit only the buttons. */
export const CountField = (props: CountFieldProps) => (
  <StepperField
    {...props}
    step={1}
    keyboardType="number-pad"
    parseText={parseCount}
    formatValue={String}
  />
);
