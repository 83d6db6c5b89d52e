import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDate, formatTime } from '@/lib/format/dates';
import { combineDateAndTime, parseDate, toDateString, toTimeString } from '@/lib/format/dateValues';
import { InputBox } from './InputBox';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';
import type { Field } from './useField';

export interface DateTimeInputProps {
  field: Field;
  mode: 'date' | 'time';
  /** Replaces the field's accessible name. */
  label?: string;
  /** `YYYY-MM-DD` or `HH:mm`; null when empty, and an empty string when partly typed. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** `YYYY-MM-DD`. */
  maxDate?: string;
}

const MODES = {
  date: { icon: 'calendar-outline', parse: parseDate, serialize: toDateString, format: formatDate },
  time: {
    icon: 'time-outline',
    parse: (time: string) => combineDateAndTime(toDateString(new Date()), time),
    serialize: toTimeString,
    format: formatTime,
  },
} as const;

export const DateTimeInput = ({
  field,
  mode,
  label,
  value,
  onChange,
  maxDate,
}: DateTimeInputProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingDate, setPendingDate] = useState(() => new Date());
  const { icon, parse, serialize, format } = MODES[mode];
  const pickerProps = {
    mode,
    maximumDate: maxDate ? combineDateAndTime(maxDate, '23:59') : undefined,
  };

  const getInitialDate = () => (value ? parse(value) : new Date());

  const openPicker = () => {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: getInitialDate(),
        is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
        onValueChange: (_event, date) => onChange(serialize(date)),
      });
      return;
    }
    setPendingDate(getInitialDate());
    setIsOpen(true);
  };

  return (
    <InputBox isInvalid={Boolean(field.error)}>
      <PickerButton
        label={label ?? field.ariaProps['aria-label']}
        text={value ? format(parse(value)) : undefined}
        placeholder={t(`form.choose_${mode}`)}
        icon={icon}
        onPress={openPicker}
      />
      {field.isOptional && value !== null && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('form.clear_field', { label: label ?? field.label })}
          onPress={() => onChange(null)}
        />
      )}
      {Platform.OS === 'ios' && (
        <PickerSheet
          title={field.label}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          onConfirm={() => onChange(serialize(pendingDate))}
        >
          <DateTimePicker
            {...pickerProps}
            value={pendingDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.brand}
            onValueChange={(_event, date) => setPendingDate(date)}
            style={styles.picker}
          />
        </PickerSheet>
      )}
    </InputBox>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
