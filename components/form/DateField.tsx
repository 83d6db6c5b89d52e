import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

type DateFieldProps = FieldProps<string | null> & Pick<DateTimeInputProps, 'maxDate'>;

/** `value` is `YYYY-MM-DD`; null when empty, and an empty string when partly typed. */
export const DateField = ({ value, onChange, maxDate, ...description }: DateFieldProps) => {
  const field = useField(description);
  return (
    <FieldFrame field={field}>
      <DateTimeInput
        field={field}
        mode="date"
        value={value}
        onChange={onChange}
        maxDate={maxDate}
      />
    </FieldFrame>
  );
};
