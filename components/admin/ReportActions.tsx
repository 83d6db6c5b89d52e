import type { Report } from '@hourkin/domain/api/moderation';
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

export const ReportActions = ({ report }: ReportActionsProps) => {
  const { t } = useTranslation();
  const { openSheet, getSheetProps } = useActiveSheet<'hidePost' | 'deleteReply'>();
  const commands = {
    hidePost: useCommand(postRoutes.hidePost),
    deleteReply: useCommand(postRoutes.deleteReply),
  };
  const { subject_type, subject_id, content } = report;
  const postId = content?.post_id;
  const canOpenRequest = subject_type === 'request' && content?.is_addressed === false;
  const removal = subject_type === 'post' ? 'hidePost' : 'deleteReply';

  return (
    <>
      {canOpenRequest && (
        <RowGroup>
          <SettingsRow
            icon="hand-left-outline"
            label={t('admin.report.openRequest')}
            href={`/requests/${subject_id}`}
          />
        </RowGroup>
      )}
      {postId ? (
        <RowGroup>
          <SettingsRow
            icon="newspaper-outline"
            label={t('admin.report.openPost')}
            href={`/posts/${postId}`}
          />
          {!content.is_hidden && (
            <SettingsRow
              icon={removal === 'hidePost' ? 'eye-off-outline' : 'trash-outline'}
              label={t(`admin.report.${removal}.label`)}
              isDestructive
              onPress={() => openSheet(removal)}
            />
          )}
        </RowGroup>
      ) : null}
      <ConfirmSheet
        {...getSheetProps(removal)}
        title={t(`admin.report.${removal}.title`)}
        message={t(`admin.report.${removal}.message`)}
        confirmLabel={t(`admin.report.${removal}.label`)}
        isDestructive
        onConfirm={() => commands[removal]({ params: { id: subject_id } })}
      />
    </>
  );
};
