import { DESCRIPTION_MAX_LENGTH, NAME_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';

interface CommunityFieldsProps {
  name: Omit<FieldProps<string>, 'label'>;
  description: Omit<FieldProps<string>, 'label'>;
}

export const CommunityFields = ({ name, description }: CommunityFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...name}
        label={t('communities.create.name')}
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        {...description}
        label={t('communities.create.description')}
        placeholder={t('communities.create.descriptionPlaceholder')}
        maxLength={DESCRIPTION_MAX_LENGTH}
        isOptional
        multiline
      />
    </>
  );
};
