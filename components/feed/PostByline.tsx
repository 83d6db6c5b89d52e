import type { Post } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { formatTimeAgo } from '@/lib/format/dates';

interface PostBylineProps {
  post: Post;
}

export const PostByline = ({ post }: PostBylineProps) => {
  const { t } = useTranslation();
  const details = [
    post.committee_name,
    formatTimeAgo(post.created_at),
    post.edited_at && t('feed.post.edited'),
    post.is_pinned && t('feed.post.pinned'),
  ];

  return (
    <Touchable href={`/members/${post.author_id}`} style={styles.link}>
      <Avatar member={post.author} size={40} />
      <Stack gap="none" style={styles.names}>
        <Text variant="bodyStrong">{post.author.display_name}</Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.md,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -2,
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  names: { flexShrink: 1 },
});
