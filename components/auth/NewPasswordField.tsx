import { PASSWORD_MIN_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/form/PasswordField';
import type { FieldProps } from '@/components/form/useField';

export const NewPasswordField = (fieldProps: FieldProps<string>) => {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...fieldProps}
      hint={t('auth.passwordHint', { minLength: PASSWORD_MIN_LENGTH })}
      autoComplete="new-password"
    />
  );
};
