import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { combineDateAndTime, toDateString, toTimeString } from '@/lib/format/dateValues';
import { DateTimeInput } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

type DateTimeFieldProps = FieldProps<string | null>;

interface DateTimeParts {
  date: string | null;
  time: string | null;
}

const DATE_WIDTH = 176;
const TIME_WIDTH = 148;

const splitInstant = (instant: string | null): DateTimeParts =>
  instant
    ? { date: toDateString(instant), time: toTimeString(instant) }
    : { date: null, time: null };

const joinParts = ({ date, time }: DateTimeParts): string | null => {
  if (date && time) return combineDateAndTime(date, time).toISOString();
  return date === null && time === null ? null : '';
};

/** `value` is an ISO instant, edited in local time; null when empty, and '' when incomplete. */
export const DateTimeField = ({ value, onChange, ...description }: DateTimeFieldProps) => {
  const { t } = useTranslation();
  const { textScale } = useTextScale();
  const field = useField(description);
  const { label } = description;
  const [editedParts, setEditedParts] = useState(() => splitInstant(value));
  const parts = joinParts(editedParts) === value ? editedParts : splitInstant(value);

  const updateParts = (nextParts: DateTimeParts) => {
    setEditedParts(nextParts);
    onChange(joinParts(nextParts));
  };

  return (
    <FieldFrame field={field}>
      <View style={styles.row}>
        <View style={[styles.date, { flexBasis: DATE_WIDTH * textScale }]}>
          <DateTimeInput
            field={field}
            mode="date"
            label={t('form.date_part', { label })}
            value={parts.date}
            onChange={(date) => updateParts({ ...parts, date })}
          />
        </View>
        <View style={[styles.time, { flexBasis: TIME_WIDTH * textScale }]}>
          <DateTimeInput
            field={field}
            mode="time"
            label={t('form.time_part', { label })}
            value={parts.time}
            onChange={(time) => updateParts({ ...parts, time })}
          />
        </View>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 2, flexShrink: 1 },
});
