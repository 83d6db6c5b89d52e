import type { InboxNotification } from '@hourkin/domain/api/notifications';
import { StyleSheet, View } from 'react-native';
import { BadgeDial } from '@/components/brand/BadgeDial';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { tones } from '@/constants/colors';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { KIND_APPEARANCES } from './notificationKinds';

interface NotificationPictureProps {
  notification: InboxNotification;
}

const PICTURE_SIZE = 44;

export const NotificationPicture = ({ notification }: NotificationPictureProps) => {
  const { colors } = useTheme();
  const { kind, actor, badge_code, minutes } = notification;
  const { icon, tone } = KIND_APPEARANCES[kind];
  const { background, foreground } = tones[tone];

  if (badge_code) return <BadgeDial code={badge_code} progress={1} size={PICTURE_SIZE} />;
  // The actor of a ledger notification is whoever reviewed last, which its text does not mention.
  if (!actor || minutes !== null) return <IconBox icon={icon} tone={tone} size={PICTURE_SIZE} />;
  return (
    <View>
      <Avatar member={actor} size={PICTURE_SIZE} />
      <View
        style={[styles.kind, { backgroundColor: colors[background], borderColor: colors.card }]}
      >
        <Icon name={icon} size={13} color={foreground} isFixedSize />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  kind: {
    position: 'absolute',
    end: -7,
    bottom: -7,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
