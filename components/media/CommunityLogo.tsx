import type { Community } from '@hourkin/domain/api/communities';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '@/components/ui/avatarIdentity';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { inkColors } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

interface CommunityLogoProps {
  community: Pick<Community, 'name' | 'logo_url'>;
  size?: number;
}

/** Decorative: show the community's name beside it. Without a logo it shows the initials. */
export const CommunityLogo = ({ community, size = 44 }: CommunityLogoProps) => {
  const { colors } = useTheme();
  const initials = getInitials(community.name).join('');
  const frameStyle = [
    styles.frame,
    { width: size, height: size, borderRadius: size * 0.28, borderColor: colors.line },
  ];

  if (community.logo_url) {
    return (
      <View aria-hidden style={[frameStyle, styles.paper]}>
        <Image
          source={{ uri: community.logo_url }}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={frameStyle}>
      {initials ? (
        <Text
          variant="numberSmall"
          color="gold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="people" size={size / 2} color="gold" isFixedSize />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    backgroundColor: inkColors.navy,
    overflow: 'hidden',
  },
  // Logos with transparency are usually drawn for a white page.
  paper: { backgroundColor: inkColors.paper },
});
