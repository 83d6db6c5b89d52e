import { moderationRoutes, type Report } from '@hourkin/domain/api/moderation';
import { postRoutes } from '@hourkin/domain/api/posts';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useActiveSheet } from '@/hooks/useActiveSheet';
import { useCommand } from '@/hooks/useCommand';

interface ReportActionsProps {
  report: Report;
}

const REMOVALS = {
  post: { action: 'hidePost', icon: 'eye-off-outline' },
  reply: { action: 'deleteReply', icon: 'trash-outline' },
  review: { action: 'removeComment', icon: 'trash-outline' },
  request: { action: 'cancelRequest', icon: 'close-outline' },
} as const;

const isContentRemovable = ({ subject_type, content }: Report): boolean => {
  if (subject_type === 'review') return Boolean(content?.text);
  if (subject_type === 'request') return content?.request_status === 'open';
  return content?.is_hidden === false;
};

export const ReportActions = ({ report }: ReportActionsProps) => {
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useActiveSheet<'removal'>();
  const hidePost = useCommand(postRoutes.hidePost);
  const deleteReply = useCommand(postRoutes.deleteReply);
  const removeReportedContent = useCommand(moderationRoutes.removeReportedContent);
  const { subject_type, subject_id, content } = report;
  if (subject_type === 'member') return null;

  const { action, icon } = REMOVALS[subject_type];
  const postId = content?.post_id;
  const canOpenRequest = subject_type === 'request' && content?.is_addressed === false;
  const canRemove = isContentRemovable(report);

  const removeContent = () => {
    if (subject_type === 'post') return hidePost({ params: { id: subject_id } });
    if (subject_type === 'reply') return deleteReply({ params: { id: subject_id } });
    return removeReportedContent({ params: { id: report.id } });
  };

  return (
    <>
      {postId || canOpenRequest || canRemove ? (
        <RowGroup>
          {postId ? (
            <SettingsRow
              icon="newspaper-outline"
              label={t('admin.report.openPost')}
              href={`/posts/${postId}`}
            />
          ) : null}
          {canOpenRequest && (
            <SettingsRow
              icon="hand-left-outline"
              label={t('admin.report.openRequest')}
              href={`/requests/${subject_id}`}
            />
          )}
          {canRemove && (
            <SettingsRow
              icon={icon}
              label={t(`admin.report.${action}.label`)}
              isDestructive
              onPress={() => openSheet('removal')}
            />
          )}
        </RowGroup>
      ) : null}
      <ConfirmSheet
        {...getSheetProps('removal')}
        title={t(`admin.report.${action}.title`)}
        message={t(`admin.report.${action}.message`)}
        confirmLabel={t(`admin.report.${action}.label`)}
        cancelLabel={t('admin.report.keepContent')}
        isDestructive
        onConfirm={removeContent}
      />
    </>
  );
};
