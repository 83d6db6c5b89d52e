import { authRoutes } from '@hourkin/domain/api/auth';
import { BIO_MAX_LENGTH, NAME_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { AvatarEditor } from '@/components/media/AvatarEditor';
import { Screen } from '@/components/navigation/Screen';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SkillsField } from './SkillsField';

export const EditProfileScreen = () => {
  const { t } = useTranslation();
  const { display_name, bio, offered_skills } = useCurrentUser();
  const closeForm = useCloseForm();
  const goBack = useGoBack('/profile');
  const updateUser = useCommand(authRoutes.updateCurrentUser);

  const form = useSchemaForm({
    schema: authRoutes.updateCurrentUser.body,
    defaultValues: { display_name, bio, offered_skills },
    draftName: 'profile',
    onSubmit: async (body) => {
      await updateUser({ body });
      closeForm(t('profile.edit.saved'), goBack);
    },
  });

  return (
    <Screen
      kind="detail"
      title={t('profile.edit.title')}
      fallbackHref="/profile"
      gap="xl"
      footer={<SubmitButton form={form} label={t('profile.edit.save')} />}
    >
      <DraftNotice form={form} />
      <AvatarEditor />
      <Form form={form}>
        <TextField
          {...form.getFieldProps('display_name')}
          label={t('profile.edit.name')}
          maxLength={NAME_MAX_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          {...form.getFieldProps('bio')}
          label={t('profile.edit.bio')}
          maxLength={BIO_MAX_LENGTH}
          isOptional
          multiline
        />
        <SkillsField
          {...form.getFieldProps('offered_skills')}
          label={t('profile.edit.skills')}
          hint={t('profile.edit.skillsHint')}
        />
      </Form>
    </Screen>
  );
};
