import type { MemberProfile } from '@hourkin/domain/api/members';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { formatMonthYear } from '@/lib/format/dates';
import { RoleTag } from './RoleTag';

interface MemberHeaderProps {
  member: MemberProfile;
}

export const MemberHeader = ({ member }: MemberHeaderProps) => {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" align="center" style={styles.header}>
      <Avatar member={member} size={96} />
      {/* The screen's hidden level 1 heading already announces the name. */}
      <Text variant="detailTitle" align="center" aria-hidden>
        {member.display_name}
      </Text>
      <Row justify="center" isWrapping>
        <RoleTag member={member} />
        <Text variant="secondary" color="muted" align="center">
          {member.status === 'active'
            ? t('profile.members.since', { date: formatMonthYear(member.joined_at) })
            : t('profile.members.removed')}
        </Text>
      </Row>
      {member.bio ? <Text align="center">{member.bio}</Text> : null}
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: { alignSelf: 'center', width: '100%', maxWidth: sizes.dialog, paddingBottom: spacing.sm },
});
