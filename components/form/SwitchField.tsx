import { CheckboxRow } from './CheckboxRow';
import type { FieldProps } from './useField';

interface SwitchFieldProps extends FieldProps<boolean> {
  isDisabled?: boolean;
}

export const SwitchField = (props: SwitchFieldProps) => <CheckboxRow {...props} role="switch" />;
