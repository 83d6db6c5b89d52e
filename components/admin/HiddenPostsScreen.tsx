import { useTranslation } from 'react-i18next';
import { PostCard } from '@/components/feed/PostCard';
import { ListScreen } from '@/components/navigation/ListScreen';
import { Text } from '@/components/ui/Text';
import { useHiddenPosts } from '@/hooks/feed/usePostLists';

export const HiddenPostsScreen = () => {
  const { t } = useTranslation();
  const query = useHiddenPosts();
  return (
    <ListScreen
      kind="detail"
      title={t('admin.hiddenPosts.title')}
      fallbackHref="/admin"
      query={query}
      header={query.data?.length ? <Text color="muted">{t('admin.hiddenPosts.hint')}</Text> : null}
      renderItem={({ item }) => <PostCard post={item} />}
      empty={{
        icon: 'eye-off-outline',
        title: t('admin.hiddenPosts.emptyTitle'),
        message: t('admin.hiddenPosts.emptyMessage'),
      }}
    />
  );
};
