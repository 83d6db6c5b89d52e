import type { Post } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressArea } from '@/components/ui/PressArea';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useThanks } from '@/hooks/feed/useThanks';
import { triggerHaptic } from '@/lib/device/haptics';

interface PostFooterProps {
  post: Post;
  isDetail: boolean;
  onOpenMenu: () => void;
}

const ThanksToggle = ({ post }: Pick<PostFooterProps, 'post'>) => {
  const { t } = useTranslation();
  const { hasThanked, thanksCount: count, toggleThanks } = useThanks(post);

  return (
    <Touchable
      role="checkbox"
      aria-checked={hasThanked}
      style={styles.action}
      onPress={() => {
        triggerHaptic('selection');
        void toggleThanks();
      }}
    >
      <Icon name={hasThanked ? 'heart' : 'heart-outline'} color={hasThanked ? 'accent' : 'muted'} />
      <Text variant="secondary" color={hasThanked ? 'accentText' : 'muted'}>
        {count > 0 ? t('feed.post.thanks', { count }) : t('feed.post.sayThanks')}
      </Text>
    </Touchable>
  );
};

export const PostFooter = ({ post, isDetail, onOpenMenu }: PostFooterProps) => {
  const { t } = useTranslation();
  const count = post.reply_count;

  return (
    <Row gap="none" style={styles.footer}>
      <Row gap="none" flex={1} isWrapping>
        {!post.hidden && <ThanksToggle post={post} />}
        {(!isDetail || count > 0) && (
          <PressArea href={isDetail ? undefined : `/posts/${post.id}`} style={styles.action}>
            <Icon name="chatbubble-outline" color="muted" />
            <Text variant="secondary" color="muted">
              {count > 0 ? t('feed.post.replies', { count }) : t('feed.post.reply')}
            </Text>
          </PressArea>
        )}
      </Row>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('feed.menu.open', { name: post.author.display_name })}
        onPress={onOpenMenu}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  // The negative margins align the glyphs, not their touch targets, with the card's content.
  footer: { marginHorizontal: -spacing.sm, marginVertical: -10 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
});
