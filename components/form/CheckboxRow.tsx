import type { ReactNode } from 'react';
import { FieldFrame } from './FieldFrame';
import { SelectableRow } from './SelectableRow';
import { useField, type FieldProps } from './useField';

interface CheckboxRowProps extends FieldProps<boolean> {
  /** Rendered between the box and the label, such as an avatar. */
  leading?: ReactNode;
  isDisabled?: boolean;
  role?: 'checkbox' | 'switch';
}

export const CheckboxRow = ({
  value,
  onChange,
  hint,
  leading,
  isDisabled,
  role = 'checkbox',
  ...description
}: CheckboxRowProps) => {
  const field = useField(description);
  return (
    <FieldFrame field={field} hasInlineLabel>
      <SelectableRow
        role={role}
        label={description.label}
        hint={hint}
        leading={leading}
        isChecked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
};
