import type { ReactNode } from 'react';
import { FieldFrame } from './FieldFrame';
import { SelectableRow } from './SelectableRow';
import { useField, type FieldProps } from './useField';

interface CheckboxRowProps extends FieldProps<boolean> {
  /** Rendered between the box and the label, such as an avatar. */
  leading?: ReactNode;
}

export const CheckboxRow = ({
  value,
  onChange,
  hint,
  leading,
  ...description
}: CheckboxRowProps) => {
  const field = useField(description);
  return (
    <FieldFrame field={field} hasInlineLabel>
      <SelectableRow
        role="checkbox"
        label={description.label}
        hint={hint}
        leading={leading}
        isChecked={value}
        onPress={() => onChange(!value)}
      />
    </FieldFrame>
  );
};
