import { moderationRoutes } from '@hourkin/domain/api/moderation';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/navigation/ListScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useUnblockMember } from '@/hooks/moderation/useUnblockMember';
import { useErrorToast } from '@/hooks/useErrorToast';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatShortDate } from '@/lib/format/dates';

export const BlockedMembersScreen = () => {
  const { t } = useTranslation();
  const query = usePagedQuery(moderationRoutes.listBlockedMembers, {});
  const unblockMember = useUnblockMember();
  const showErrorToast = useErrorToast();

  return (
    <ListScreen
      kind="detail"
      title={t('moderation.blocked.title')}
      fallbackHref="/settings"
      query={query}
      separator="divider"
      header={<Text color="muted">{t('moderation.blocked.hint')}</Text>}
      renderItem={({ item }) => (
        <ListRow
          leading={<Avatar member={item} size={44} />}
          title={item.display_name}
          isTitleStrong
          subtitle={t('moderation.blocked.since', { date: formatShortDate(item.blocked_at) })}
          action={
            <Button
              label={t('moderation.unblock.confirm')}
              aria-label={t('moderation.blocked.unblockLabel', { name: item.display_name })}
              variant="secondary"
              isCompact
              onPress={() => unblockMember(item).catch(showErrorToast)}
            />
          }
        />
      )}
      empty={{
        icon: 'ban-outline',
        title: t('moderation.blocked.emptyTitle'),
        message: t('moderation.blocked.emptyMessage'),
      }}
    />
  );
};
