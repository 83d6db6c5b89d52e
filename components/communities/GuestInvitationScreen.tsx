import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AlternativeLink } from '@/components/auth/AlternativeLink';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { InkCard } from '@/components/brand/InkCard';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { saveReturnPath } from '@/lib/auth/returnPath';
import { JoinCodeText } from './JoinCodeText';

interface GuestInvitationScreenProps {
  code: string;
}

/** A join link opened without a session. Signing up or in leads back to the link. */
export const GuestInvitationScreen = ({ code }: GuestInvitationScreenProps) => {
  const { t } = useTranslation();
  useEffect(() => saveReturnPath(`/join/${encodeURIComponent(code)}`), [code]);

  return (
    <WelcomeScreen
      title={t('communities.invitation.title')}
      intro={t('communities.invitation.guestIntro')}
      hasExplanation
      isBackHidden
    >
      <InkCard>
        <JoinCodeText code={code} />
      </InkCard>
      <Stack gap="xs">
        <Button label={t('auth.signUp.submit')} href="/sign-up" />
        <AlternativeLink
          question={t('auth.signUp.hasAccount')}
          label={t('auth.signIn.title')}
          href="/sign-in"
        />
      </Stack>
    </WelcomeScreen>
  );
};
