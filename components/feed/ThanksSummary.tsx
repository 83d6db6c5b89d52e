import { postRoutes, type Post } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ShowMoreButton } from '@/components/navigation/ShowMoreButton';
import { Sheet } from '@/components/sheet/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getFirstName } from '@/lib/format/names';

interface ThanksSummaryProps {
  post: Post;
}

/** Names who said thanks, and opens the full list. */
export const ThanksSummary = ({ post }: ThanksSummaryProps) => {
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useActiveSheet<'members'>();
  const query = usePagedQuery(postRoutes.listThanks, { params: { id: post.id } });
  const members = query.data ?? [];
  const [latestMember] = members;
  if (!latestMember) return null;

  const name = getFirstName(latestMember.display_name);
  const count = (query.hasNextPage ? post.thanks_count : members.length) - 1;

  return (
    <View>
      <Touchable onPress={() => openSheet('members')} style={styles.summary}>
        <AvatarStack members={members} />
        <Text variant="secondary" color="muted">
          {count > 0
            ? t('feed.thanks.fromSeveral', { name, count })
            : t('feed.thanks.from', { name })}
        </Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      <Sheet {...getSheetProps('members')} title={t('feed.thanks.title')}>
        <DividedList>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar member={member} />}
              title={member.display_name}
            />
          ))}
        </DividedList>
        {query.hasNextPage && <ShowMoreButton query={query} />}
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    borderRadius: radii.button,
  },
});
