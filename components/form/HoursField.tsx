import { parseHours } from '@hourkin/domain/hours';
import {
  DURATION_MAX_MINUTES,
  DURATION_MIN_MINUTES,
  DURATION_STEP_MINUTES,
} from '@hourkin/domain/limits';
import { Platform } from 'react-native';
import { formatHoursNumber } from '@/lib/format/hours';
import { StepperField } from './StepperField';
import type { FieldProps } from './useField';

interface HoursFieldProps extends FieldProps<number> {
  min?: number;
  max?: number;
}

/** Android lacks `numbers-and-punctuation`, and would show its letter keyboard. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'decimal-pad' : 'numbers-and-punctuation';

const parseMinutes = (text: string): number => parseHours(text) ?? Number.NaN;

/**
 * `value`, `min` and `max` are minutes. The bounds limit only the buttons: a typed value is emitted
 * unchanged, or as NaN if it cannot be parsed, for the form's schema to reject.
 */
export const HoursField = ({
  min = DURATION_MIN_MINUTES,
  max = DURATION_MAX_MINUTES,
  ...fieldProps
}: HoursFieldProps) => (
  <StepperField
    {...fieldProps}
    min={min}
    max={max}
    step={DURATION_STEP_MINUTES}
    keyboardType={KEYBOARD_TYPE}
    parseText={parseMinutes}
    formatValue={formatHoursNumber}
  />
);
