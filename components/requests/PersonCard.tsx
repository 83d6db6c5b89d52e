import type { MemberSummary } from '@hourkin/domain/api/common';
import { memberRoutes } from '@hourkin/domain/api/members';
import type { HelpRequest } from '@hourkin/domain/api/requests';
import { hasThread } from '@hourkin/domain/requestParties';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useQuery } from '@/hooks/useQuery';
import { getFirstName } from '@/lib/format/names';
import { getFormatLocale } from '@/lib/i18n';

interface PersonCardProps {
  request: HelpRequest;
  member: MemberSummary;
}

const useProfile = ({ request, member }: PersonCardProps) =>
  useQuery(memberRoutes.getMember, { params: { id: request.community_id, user_id: member.id } });

/** The member's rating, and their level in the request's skill if they are the one helping. */
const Reputation = ({ request, member }: PersonCardProps) => {
  const { t } = useTranslation();
  const { data: profile } = useProfile({ request, member });
  const rating = profile?.rating;
  const level = profile?.skills.find(({ skill }) => skill === request.category)?.level;

  const getDescription = (): string => {
    if (member.id === request.requester_id) return t('requests.detail.requester');
    if (!level) return t(`requests.detail.${request.volunteer ? 'volunteer' : 'addressee'}`);
    return t('requests.detail.skillLevel', {
      level: t(`skillLevels.${level}`),
      skill: t(`skills.${request.category}`).toLocaleLowerCase(getFormatLocale()),
    });
  };
  const description = getDescription();

  return (
    <Row gap="xs">
      {rating ? <Icon name="star" size={14} color="accent" /> : null}
      <Text variant="caption" color="muted">
        {rating ? t('requests.detail.reputation', { rating, description }) : description}
      </Text>
    </Row>
  );
};

export const PersonCard = ({ request, member }: PersonCardProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { isNotFound: hasLeft } = useProfile({ request, member });
  const name = getFirstName(member.display_name);
  const count = request.unread_message_count;

  return (
    <RowGroup>
      <ListRow
        href={hasLeft ? undefined : `/members/${member.id}`}
        leading={<Avatar member={member} size={44} />}
        title={member.display_name}
        isTitleStrong
        subtitle={
          hasLeft ? (
            t('requests.detail.memberLeft')
          ) : (
            <Reputation request={request} member={member} />
          )
        }
        action={
          hasThread(request, user.id) && (
            <IconButton
              icon="chatbubble-outline"
              variant="secondary"
              href={`/requests/${request.id}/messages`}
              badgeCount={count}
              label={
                count > 0
                  ? t('requests.detail.messageWithUnread', { name, count })
                  : t('requests.actions.message', { name })
              }
            />
          )
        }
      />
    </RowGroup>
  );
};
