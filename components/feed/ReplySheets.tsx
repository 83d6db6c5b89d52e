import { postRoutes, type Reply } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import type { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCommand } from '@/hooks/useCommand';

export type ReplySheetName = 'menu' | 'delete' | 'report' | 'block';

interface ReplySheetsProps {
  reply: Reply;
  sheets: ReturnType<typeof useActiveSheet<ReplySheetName>>;
}

export const ReplySheets = ({ reply, sheets: { openSheet, getSheetProps } }: ReplySheetsProps) => {
  const { t } = useTranslation();
  const isAuthor = useCurrentUser().id === reply.author_id;
  const isAdmin = useCurrentCommunity().role === 'admin';
  const deleteReply = useCommand(postRoutes.deleteReply);

  return (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={t('feed.replies.menuTitle')}
        items={[
          !isAuthor && {
            icon: 'flag-outline',
            label: t('feed.replies.report'),
            onPress: () => openSheet('report'),
          },
          !isAuthor && {
            icon: 'ban-outline',
            label: t('feed.menu.block', { name: reply.author.display_name }),
            isDestructive: true,
            onPress: () => openSheet('block'),
          },
          (isAuthor || isAdmin) && {
            icon: 'trash-outline',
            label: t('feed.replies.delete'),
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('feed.replies.deleteTitle')}
        message={t('feed.replies.deleteMessage')}
        confirmLabel={t('feed.replies.delete')}
        isDestructive
        onConfirm={() => deleteReply({ params: { id: reply.id } })}
      />
      <ReportSheet {...getSheetProps('report')} subjectType="reply" subjectId={reply.id} />
      <BlockSheet {...getSheetProps('block')} member={reply.author} />
    </>
  );
};
