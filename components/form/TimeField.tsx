import { DateTimeInput } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** `value` is `HH:mm`; null when empty, and an empty string when partly typed. */
export const TimeField = ({ value, onChange, ...description }: FieldProps<string | null>) => {
  const field = useField(description);
  return (
    <FieldFrame field={field}>
      <DateTimeInput field={field} mode="time" value={value} onChange={onChange} />
    </FieldFrame>
  );
};
