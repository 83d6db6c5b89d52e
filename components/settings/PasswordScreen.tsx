import { authRoutes } from '@hourkin/domain/api/auth';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountEmailField } from '@/components/auth/AccountEmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Form } from '@/components/form/Form';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseSettingsForm } from '@/hooks/settings/useCloseSettingsForm';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SettingsFormScreen } from './SettingsFormScreen';

export const PasswordScreen = () => {
  const { t } = useTranslation();
  const { email, has_password } = useCurrentUser();
  const closeForm = useCloseSettingsForm();
  const changePassword = useCommand(authRoutes.changePassword);
  const form = useSchemaForm({
    schema: authRoutes.changePassword.body,
    defaultValues: { current_password: '', password: '' },
    onSubmit: async (body) => {
      await changePassword({ body });
      closeForm(t('auth.newPassword.saved'));
    },
  });
  const resetHref = { pathname: '/forgot-password', params: { email } };

  if (!has_password) return <Redirect href={resetHref} />;
  return (
    <SettingsFormScreen title={t('settings.password.title')} intro={t('auth.newPassword.intro')}>
      <Form form={form}>
        <AccountEmailField />
        <PasswordField
          label={t('settings.password.current')}
          autoComplete="current-password"
          {...form.getFieldProps('current_password')}
        />
        <NewPasswordField label={t('auth.newPassword.label')} {...form.getFieldProps('password')} />
        <SubmitButton form={form} label={t('auth.newPassword.submit')} />
      </Form>
      <Button label={t('auth.forgotPassword')} variant="ghost" isCompact href={resetHref} />
    </SettingsFormScreen>
  );
};
