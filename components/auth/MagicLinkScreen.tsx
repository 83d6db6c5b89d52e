import { authRoutes } from '@hourkin/domain/api/auth';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { FormError } from '@/components/form/FormError';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { useToast } from '@/contexts/ToastContext';
import { useCompleteSignIn } from '@/hooks/auth/useCompleteSignIn';
import { useQuery } from '@/hooks/useQuery';
import { getErrorMessage, hasStatus } from '@/lib/api/errors';
import { redeemEmailCode } from '@/lib/auth/emailCodes';
import { useHasSession } from '@/lib/stores/session';
import { WelcomeScreen } from './WelcomeScreen';

interface MagicLinkScreenProps {
  email: string;
  code: string;
  intentParam?: string;
}

const LinkIntentSchema = v.fallback(v.picklist(['sign_in', 'confirm', 'reset']), 'sign_in');

/** The page of a mailed link. Mail scanners open links, so only its button spends the code. */
export const MagicLinkScreen = ({ email, code, intentParam }: MagicLinkScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const { showToast } = useToast();
  const completeSignIn = useCompleteSignIn();
  const hasSession = useHasSession();
  const currentUser = useQuery(authRoutes.getCurrentUser, hasSession ? {} : null).data;
  const [error, setError] = useState<unknown>(null);
  const intent = v.parse(LinkIntentSchema, intentParam);

  const redeemLink = async () => {
    setError(null);
    await completeSignIn(await redeemEmailCode(email, code), intent);
    if (intent === 'confirm') showToast({ message: t('auth.confirmEmail.done'), tone: 'success' });
  };

  if (hasStatus(error, 400)) {
    const pathname = intent === 'reset' ? '/forgot-password' : '/magic-link';
    return (
      <WelcomeScreen title={t('auth.link.expired.title')} intro={t('auth.link.expired.intro')}>
        <Button
          label={t('auth.link.expired.action')}
          onPress={() => router.replace({ pathname, params: { email } })}
        />
      </WelcomeScreen>
    );
  }

  return (
    <WelcomeScreen title={t(`auth.link.${intent}.title`)} intro={t('auth.link.intro')}>
      <Card>
        <IconLabel icon="mail-outline" label={email} variant="bodyStrong" color="text" />
      </Card>
      {currentUser && currentUser.email !== email && (
        <Callout message={t('auth.link.otherAccount', { email: currentUser.email })} />
      )}
      {intent === 'confirm' && !hasSession && <Callout message={t('auth.link.otherDevice')} />}
      <FormError message={error ? getErrorMessage(error) : undefined} />
      <Button
        label={t(`auth.link.${intent}.action`)}
        onPress={() => redeemLink().catch(setError)}
      />
    </WelcomeScreen>
  );
};
