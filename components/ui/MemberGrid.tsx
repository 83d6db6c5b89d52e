import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { Avatar, type AvatarMember } from './Avatar';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MemberGridProps {
  members: readonly AvatarMember[];
}

/** Links to profiles. Two names share a line, unless one of them needs more than half of it. */
export const MemberGrid = ({ members }: MemberGridProps) => (
  <Row gap="none" isWrapping>
    {members.map((member) => (
      <Touchable key={member.id} href={`/members/${member.id}`} style={styles.member}>
        <Avatar member={member} size={30} />
        <Text variant="secondary">{member.display_name}</Text>
      </Touchable>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingEnd: spacing.sm,
    borderRadius: radii.button,
  },
});
