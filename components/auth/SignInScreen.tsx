import { authRoutes } from '@hourkin/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Form } from '@/components/form/Form';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { LEGAL_PAGES } from '@/components/legal/legalPages';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useCompleteSignIn } from '@/hooks/auth/useCompleteSignIn';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { callRoute } from '@/lib/api/client';
import { useSessionStore } from '@/lib/stores/session';
import { AlternativeLink } from './AlternativeLink';
import { EmailField } from './EmailField';
import { WelcomeBanner } from './WelcomeBanner';
import { WelcomeScreen } from './WelcomeScreen';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn();
  const hasSessionExpired = useSessionStore((state) => state.endReason === 'expired');
  const form = useSchemaForm({
    schema: authRoutes.signIn.body,
    defaultValues: { email: '', password: '' },
    onSubmit: async (body) => completeSignIn(await callRoute(authRoutes.signIn, { body })),
  });
  const params = form.values.email ? { email: form.values.email } : {};

  return (
    <WelcomeScreen
      title={t('auth.signIn.title')}
      intro={t('auth.signIn.intro')}
      banner={<WelcomeBanner />}
      isBackHidden
    >
      {hasSessionExpired && <Callout message={t('auth.signIn.expired')} />}
      <Form form={form}>
        <EmailField {...form.getFieldProps('email')} />
        <PasswordField
          label={t('auth.password')}
          autoComplete="current-password"
          {...form.getFieldProps('password')}
        />
      </Form>
      <Button
        label={t('auth.forgotPassword')}
        variant="ghost"
        isCompact
        href={{ pathname: '/forgot-password', params }}
        style={styles.forgotPassword}
      />
      <Stack>
        <SubmitButton form={form} label={t('auth.signIn.title')} />
        <Button
          label={t('auth.signIn.useMagicLink')}
          variant="secondary"
          icon="mail-outline"
          href={{ pathname: '/magic-link', params }}
        />
      </Stack>
      <Stack gap="none">
        <AlternativeLink
          question={t('auth.signIn.noAccount')}
          label={t('auth.signUp.submit')}
          href="/sign-up"
        />
        <LegalLinks pages={LEGAL_PAGES} />
      </Stack>
    </WelcomeScreen>
  );
};

const styles = StyleSheet.create({
  // The negative margins cancel the padding of the button's touch target.
  forgotPassword: { alignSelf: 'flex-end', margin: -spacing.md, marginTop: -spacing.lg },
});
