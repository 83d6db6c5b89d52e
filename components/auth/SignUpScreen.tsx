import { authRoutes } from '@hourkin/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TermsNotice } from '@/components/legal/TermsNotice';
import { Stack } from '@/components/ui/Stack';
import { useCompleteSignIn } from '@/hooks/auth/useCompleteSignIn';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callRoute } from '@/lib/api/client';
import { AlternativeLink } from './AlternativeLink';
import { EmailField } from './EmailField';
import { NameField } from './NameField';
import { NewPasswordField } from './NewPasswordField';
import { WelcomeScreen } from './WelcomeScreen';

export const SignUpScreen = () => {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn();
  const form = useSchemaForm({
    schema: authRoutes.signUp.body,
    defaultValues: { display_name: '', email: '', password: '' },
    onSubmit: async (body) => completeSignIn(await callRoute(authRoutes.signUp, { body })),
  });

  return (
    <WelcomeScreen
      title={t('auth.signUp.title')}
      intro={t('auth.signUp.intro')}
      fallbackHref="/sign-in"
    >
      <Form form={form}>
        <NameField {...form.getFieldProps('display_name')} />
        <EmailField hint={t('auth.signUp.emailHint')} {...form.getFieldProps('email')} />
        <NewPasswordField label={t('auth.password')} {...form.getFieldProps('password')} />
        <SubmitButton form={form} label={t('auth.signUp.submit')} />
      </Form>
      <Stack gap="none">
        <TermsNotice />
        <AlternativeLink
          question={t('auth.signUp.hasAccount')}
          label={t('auth.signIn.title')}
          href="/sign-in"
        />
      </Stack>
    </WelcomeScreen>
  );
};
