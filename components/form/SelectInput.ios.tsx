import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';
import type { SelectInputProps } from './SelectInput';

export const SelectInput = ({ field, value, options, onChange }: SelectInputProps) => {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingValue, setPendingValue] = useState(value);
  const text = options.find((option) => option.value === value)?.label ?? '';

  const openPicker = () => {
    setPendingValue(value);
    setIsOpen(true);
  };

  return (
    <>
      <PickerButton
        label={field.ariaProps['aria-label']}
        text={value ? text : undefined}
        placeholder={text}
        icon="chevron-down"
        onPress={openPicker}
      />
      <PickerSheet
        title={field.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={() => onChange(pendingValue)}
      >
        <Picker
          selectedValue={pendingValue}
          onValueChange={(nextValue) => setPendingValue(nextValue)}
          itemStyle={{ color: colors.text }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </PickerSheet>
    </>
  );
};
