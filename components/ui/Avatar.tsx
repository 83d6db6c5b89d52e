import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { getAvatarColor, getInitials } from './avatarIdentity';
import { Icon } from './Icon';
import { Text } from './Text';

export interface AvatarMember {
  id: string;
  display_name: string;
  avatar_url: string | null;
}

interface AvatarProps {
  member: AvatarMember;
  size?: number;
}

const MIN_SIZE_FOR_TWO_INITIALS = 26;

/** Decorative: show the member's name beside it, or name the control that holds it. */
export const Avatar = ({ member, size = 36 }: AvatarProps) => {
  const initials = getInitials(member.display_name)
    .slice(0, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2)
    .join('');
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(member.display_name) },
      ]}
    >
      {initials ? (
        <Text
          variant="captionStrong"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize: Math.max(11, size * 0.38), lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="onAvatar" isFixedSize />
      )}
      {member.avatar_url ? (
        <Image
          source={member.avatar_url}
          recyclingKey={member.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
