import { communityRoutes } from '@hourkin/domain/api/communities';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { CommunityLogo } from '@/components/media/CommunityLogo';
import { QueryView } from '@/components/navigation/QueryView';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useJoinCommunity } from '@/hooks/communities/useJoinCommunity';
import { useQuery } from '@/hooks/useQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface InvitationScreenProps {
  code: string;
}

/** Joining shows the user's e-mail to the admins, so a link never joins without a tap. */
export const InvitationScreen = ({ code }: InvitationScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useQuery(communityRoutes.getInvitation, { query: { code } });
  const joinCommunity = useJoinCommunity();
  const form = useSchemaForm({
    schema: communityRoutes.joinCommunity.body,
    defaultValues: { code },
    onSubmit: (body) => joinCommunity(body.code),
  });

  return (
    <WelcomeScreen
      title={t('communities.invitation.title')}
      hasExplanation={!query.isNotFound}
      fallbackHref="/communities"
    >
      <QueryView
        query={query}
        notFound={{
          icon: 'key-outline',
          title: t('communities.invitation.notFound'),
          message: t('communities.invitation.notFoundAdvice'),
          action: {
            label: t('communities.join.title'),
            onPress: () => router.replace('/communities/join'),
          },
        }}
      >
        {(invitation) => (
          <>
            <Card>
              <Row gap="lg">
                <CommunityLogo community={invitation} size={56} />
                <Stack gap="none" flex={1}>
                  <Text variant="headline" headingLevel={2}>
                    {invitation.name}
                  </Text>
                  <Text variant="secondary" color="muted">
                    {t('communities.summary.member', { count: invitation.member_count })}
                  </Text>
                </Stack>
              </Row>
              {invitation.description ? <Text>{invitation.description}</Text> : null}
            </Card>
            <Stack gap="sm">
              <SubmitButton
                form={form}
                label={t(invitation.is_member ? 'communities.open' : 'communities.join.submit')}
              />
              <Text variant="caption" color="muted" align="center">
                {t(
                  invitation.is_member
                    ? 'communities.invitation.alreadyMember'
                    : 'communities.join.visibility',
                )}
              </Text>
            </Stack>
          </>
        )}
      </QueryView>
    </WelcomeScreen>
  );
};
