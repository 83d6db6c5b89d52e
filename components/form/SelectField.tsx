import { useTranslation } from 'react-i18next';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { SelectInput, type SelectOption } from './SelectInput';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Value extends string> extends FieldProps<Value | null, Value> {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  /** Keeps the placeholder among the options, and is called when it is chosen. */
  onClear?: () => void;
}

export const SelectField = <Value extends string>({
  value,
  onChange,
  options,
  placeholder,
  onClear,
  ...description
}: SelectFieldProps<Value>) => {
  const { t } = useTranslation();
  const field = useField(description);
  const selectedOption = options.find((option) => option.value === value);
  const placeholderOption = { value: '', label: placeholder ?? t('form.choose') };

  const handleChange = (nextValue: string) => {
    const nextOption = options.find((option) => option.value === nextValue);
    if (nextOption) onChange(nextOption.value);
    else onClear?.();
  };

  return (
    <FieldFrame field={field}>
      <InputBox isInvalid={Boolean(description.error)}>
        <SelectInput
          field={field}
          value={selectedOption?.value ?? ''}
          options={selectedOption && !onClear ? options : [placeholderOption, ...options]}
          onChange={handleChange}
        />
      </InputBox>
    </FieldFrame>
  );
};
