import { postRoutes, type Post } from '@hourkin/domain/api/posts';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/components/sheet/MenuSheet';
import type { IconName } from '@/constants/icons';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import type { useActiveSheet } from '@/hooks/useActiveSheet';
import { useErrorToast } from '@/hooks/useErrorToast';
import { sendUserCommand } from '@/lib/api/commands';

export type PostSheetName = 'menu' | 'delete' | 'hide' | 'report' | 'block';
type PostCommand = 'delete' | 'hide' | 'unhide' | 'pin' | 'unpin';

interface PostSheetsProps {
  post: Post;
  sheets: ReturnType<typeof useActiveSheet<PostSheetName>>;
  onRemoved?: () => void;
}

/** A post's menu, and the sheets that its items open. */
export const PostSheets = ({ post, sheets, onRemoved }: PostSheetsProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useCurrentUser();
  const isAdmin = useCurrentCommunity().role === 'admin';
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { openSheet, getSheetProps } = sheets;
  const isAuthor = post.author_id === user.id;

  const runCommand = async (command: PostCommand) => {
    await sendUserCommand(user.id, postRoutes[`${command}Post`], { params: { id: post.id } });
    showToast({ message: t(`feed.done.${command}`), tone: 'success' });
  };

  const buildCommandItem = (command: PostCommand, icon: IconName): MenuItem => ({
    icon,
    label: t(`feed.menu.${command}`),
    onPress: () => runCommand(command).catch(showErrorToast),
  });

  const buildSheetItem = (name: Exclude<PostSheetName, 'menu'>, icon: IconName): MenuItem => ({
    icon,
    label: t(`feed.menu.${name}`, { name: post.author.display_name }),
    isDestructive: name === 'delete' || name === 'block',
    onPress: () => openSheet(name),
  });

  return (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={t('feed.menu.title')}
        items={[
          isAuthor && {
            icon: 'create-outline',
            label: t('feed.menu.edit'),
            onPress: () => router.push(`/posts/${post.id}/edit`),
          },
          isAdmin &&
            !post.hidden &&
            buildCommandItem(post.is_pinned ? 'unpin' : 'pin', 'pin-outline'),
          isAdmin && !post.hidden && buildSheetItem('hide', 'eye-off-outline'),
          isAdmin && post.hidden && buildCommandItem('unhide', 'eye-outline'),
          !isAuthor && buildSheetItem('report', 'flag-outline'),
          !isAuthor && buildSheetItem('block', 'ban-outline'),
          isAuthor && buildSheetItem('delete', 'trash-outline'),
        ]}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('feed.confirm.deleteTitle')}
        message={t('feed.confirm.deleteMessage')}
        confirmLabel={t('feed.menu.delete')}
        isDestructive
        onConfirm={() => runCommand('delete').then(onRemoved)}
      />
      <ConfirmSheet
        {...getSheetProps('hide')}
        title={t('feed.confirm.hideTitle')}
        message={t('feed.confirm.hideMessage')}
        confirmLabel={t('feed.menu.hide')}
        isDestructive
        onConfirm={() => runCommand('hide')}
      />
      <ReportSheet {...getSheetProps('report')} subjectType="post" subjectId={post.id} />
      <BlockSheet {...getSheetProps('block')} member={post.author} onBlocked={onRemoved} />
    </>
  );
};
