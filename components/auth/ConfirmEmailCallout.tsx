import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { useCurrentUser } from '@/contexts/AccountContext';

/** Renders nothing once the address is confirmed. */
export const ConfirmEmailCallout = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (user.email_confirmed) return null;
  return (
    <Callout
      icon="mail-unread-outline"
      title={t('auth.confirmEmail.calloutTitle')}
      message={t('auth.confirmEmail.callout')}
      href="/settings/confirm-email"
    />
  );
};
