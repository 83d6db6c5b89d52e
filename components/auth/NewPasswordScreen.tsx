import { authRoutes } from '@hourkin/domain/api/auth';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { consumeReturnPath } from '@/lib/auth/returnPath';
import { AccountEmailField } from './AccountEmailField';
import { NewPasswordField } from './NewPasswordField';
import { WelcomeScreen } from './WelcomeScreen';

interface NewPasswordScreenProps {
  /** Explains that confirming the address ended the previous password. */
  wasRevoked: boolean;
}

/** Sets a password without the current one, which the server allows just after a mailed code. */
export const NewPasswordScreen = ({ wasRevoked }: NewPasswordScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const closeForm = useCloseForm();
  const { email } = useCurrentUser();
  const changePassword = useCommand(authRoutes.changePassword);
  const leaveScreen = () => router.replace(consumeReturnPath());
  const form = useSchemaForm({
    schema: authRoutes.changePassword.body,
    defaultValues: { password: '' },
    onSubmit: async (body) => {
      await changePassword({ body });
      closeForm(t('auth.newPassword.saved'), leaveScreen);
    },
  });

  return (
    <WelcomeScreen
      title={t('auth.newPassword.title')}
      intro={wasRevoked ? undefined : t('auth.newPassword.intro')}
      isBackHidden
    >
      {wasRevoked && (
        <Callout
          icon="shield-checkmark-outline"
          title={t('auth.newPassword.revokedTitle')}
          message={t('auth.newPassword.revoked')}
        />
      )}
      <Form form={form}>
        <AccountEmailField />
        <NewPasswordField label={t('auth.newPassword.label')} {...form.getFieldProps('password')} />
      </Form>
      <Stack gap="sm">
        <SubmitButton form={form} label={t('auth.newPassword.submit')} />
        {form.formError ? (
          <Button
            label={t('auth.newPassword.requestCode')}
            variant="secondary"
            href={{ pathname: '/forgot-password', params: { email } }}
          />
        ) : null}
        <Button label={t('form.cancel')} variant="ghost" onPress={leaveScreen} />
      </Stack>
    </WelcomeScreen>
  );
};
