import { NAME_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

export const NameField = (fieldProps: Omit<TextFieldProps, 'label'>) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.name')}
      maxLength={NAME_MAX_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};
