import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Avatar, type AvatarMember } from './Avatar';

interface AvatarStackProps {
  members: readonly AvatarMember[];
}

const AVATAR_SIZE = 24;
const MAX_AVATAR_COUNT = 3;

export const AvatarStack = ({ members }: AvatarStackProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {members.slice(0, MAX_AVATAR_COUNT).map((member, index) => (
        <View
          key={member.id}
          style={[styles.outline, { backgroundColor: colors.card }, index > 0 && styles.overlap]}
        >
          <Avatar member={member} size={AVATAR_SIZE} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  outline: { padding: 2, borderRadius: radii.pill },
  overlap: { marginLeft: -spacing.sm },
});
