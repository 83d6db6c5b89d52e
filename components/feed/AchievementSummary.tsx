import type { Achievement } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeDial } from '@/components/brand/BadgeDial';
import { PressArea } from '@/components/ui/PressArea';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TileLabel } from '@/components/ui/TileLabel';
import { radii, spacing } from '@/constants/theme';
import { formatAchievementDetail, formatAchievementHeadline } from '@/lib/feed/postSummary';

interface AchievementSummaryProps {
  achievement: Achievement;
}

/** The content of an achievement's InkCard. It links to the celebrated member. */
export const AchievementSummary = ({ achievement }: AchievementSummaryProps) => {
  const { t } = useTranslation();
  const { badge_code, member, is_own, is_member_deleted, is_revoked } = achievement;
  const isThankYou = badge_code === null && !is_own;

  return (
    <PressArea
      href={is_member_deleted ? undefined : `/members/${member.id}`}
      style={styles.summary}
    >
      <BadgeDial code={badge_code ?? 'thanks'} progress={is_revoked ? 0 : 1} size={68} />
      <Stack gap="xs" flex={1}>
        <TileLabel
          label={t(isThankYou ? 'feed.achievement.thanksLabel' : 'feed.achievement.label')}
        />
        <Stack gap="none">
          <Text variant="headline">{formatAchievementHeadline(achievement)}</Text>
          <Text variant="secondary" color="muted">
            {formatAchievementDetail(achievement)}
          </Text>
        </Stack>
      </Stack>
    </PressArea>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderRadius: radii.button,
  },
});
