import type { MemberSummary } from '@hourkin/domain/api/common';
import type { HelpRequest } from '@hourkin/domain/api/requests';
import { hasThread } from '@hourkin/domain/requestParties';
import { useTranslation } from 'react-i18next';
import { RatingCaption } from '@/components/members/RatingCaption';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useMemberProfile } from '@/hooks/members/useMembers';
import { getFirstName } from '@/lib/format/names';
import { formatSkillLevel } from '@/lib/format/skills';

interface PersonCardProps {
  request: HelpRequest;
  member: MemberSummary;
}

export const PersonCard = ({ request, member }: PersonCardProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: profile, isNotFound: hasLeft } = useMemberProfile(member.id);
  const name = getFirstName(member.display_name);
  const count = request.unread_message_count;

  const getDescription = (): string => {
    if (member.id === request.requester_id) return t('requests.detail.requester');
    const level = profile?.skills.find(({ skill }) => skill === request.category)?.level;
    if (level) return formatSkillLevel(level, request.category);
    return t(`requests.detail.${request.volunteer ? 'volunteer' : 'addressee'}`);
  };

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
            <RatingCaption rating={profile?.rating} description={getDescription()} />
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
