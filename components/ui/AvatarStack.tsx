import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Avatar, type AvatarMember } from './Avatar';

interface AvatarStackProps {
  members: readonly AvatarMember[];
  size?: number;
  maxCount?: number;
}

export const AvatarStack = ({ members, size = 24, maxCount = 3 }: AvatarStackProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {members.slice(0, maxCount).map((member, index) => (
        <View
          key={member.id}
          style={[styles.outline, { backgroundColor: colors.card }, index > 0 && styles.overlap]}
        >
          <Avatar member={member} size={size} />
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
