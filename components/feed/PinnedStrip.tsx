import type { Post } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatPostSummary } from '@/lib/feed/postSummary';

interface PinnedStripProps {
  posts: Post[];
}

export const PinnedStrip = ({ posts }: PinnedStripProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (posts.length === 0) return null;

  return (
    <View style={[styles.strip, { backgroundColor: colors.accentSoft }]}>
      {posts.map((post) => {
        const summary = formatPostSummary(post);
        return (
          <Touchable
            key={post.id}
            href={`/posts/${post.id}`}
            aria-label={t('feed.pinnedLabel', { summary })}
            style={styles.link}
          >
            <Text variant="label" color="accentText" style={styles.label}>
              {t('feed.post.pinned')}
            </Text>
            <Text variant="secondary" numberOfLines={1} style={styles.summary}>
              {summary}
            </Text>
            <Icon name="chevron-forward" size={18} />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { borderRadius: radii.button },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.button,
  },
  label: { flexShrink: 0 },
  summary: { flex: 1 },
});
