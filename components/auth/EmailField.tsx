import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

interface EmailFieldProps extends Omit<TextFieldProps, 'label'> {
  label?: string;
}

/** Marked as the user name by default, so that password managers pair it with the password. */
export const EmailField = ({ label, ...fieldProps }: EmailFieldProps) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={label ?? t('auth.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};
