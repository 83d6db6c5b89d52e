import { useTranslation } from 'react-i18next';
import { AlternativeLink } from '@/components/auth/AlternativeLink';
import { CodeEntryForm } from '@/components/auth/CodeEntryForm';
import { SendCodeButton } from '@/components/auth/SendCodeButton';
import { Callout } from '@/components/ui/Callout';
import { Stack } from '@/components/ui/Stack';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseSettingsForm } from '@/hooks/settings/useCloseSettingsForm';
import { redeemEmailCode } from '@/lib/auth/emailCodes';
import { startSession } from '@/lib/stores/session';
import { SettingsFormScreen } from './SettingsFormScreen';

export const ConfirmEmailScreen = () => {
  const { t } = useTranslation();
  const { email, email_confirmed } = useCurrentUser();
  const closeForm = useCloseSettingsForm();
  const title = t('auth.link.confirm.title');

  const confirmEmail = async (code: string) => {
    await startSession(await redeemEmailCode(email, code));
    closeForm(t('auth.confirmEmail.done'));
  };

  if (email_confirmed) {
    return (
      <SettingsFormScreen title={title} intro={email}>
        <Callout tone="success" message={t('settings.email.alreadyConfirmed')} />
      </SettingsFormScreen>
    );
  }

  return (
    <SettingsFormScreen title={title} intro={t('auth.confirmEmail.intro', { email })}>
      <CodeEntryForm submitLabel={t('auth.link.confirm.action')} onSubmit={confirmEmail} />
      <Stack gap="none">
        <SendCodeButton email={email} intent="confirm" />
        <AlternativeLink
          question={t('auth.chooseName.wrongAddress')}
          label={t('settings.email.title')}
          href="/settings/email"
        />
      </Stack>
    </SettingsFormScreen>
  );
};
