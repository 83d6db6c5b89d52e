import {
  moderationRoutes,
  REPORT_REASONS,
  type ReportSubjectType,
} from '@hourkin/domain/api/moderation';
import { COMMENT_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  subjectType: ReportSubjectType;
  /** For a member, their user id. */
  subjectId: string;
}

export const ReportSheet = ({ subjectType, subjectId, ...sheetProps }: ReportSheetProps) => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const { showToast } = useToast();
  const createReport = useCommand(moderationRoutes.createReport);

  const form = useSchemaForm({
    schema: moderationRoutes.createReport.body,
    defaultValues: { reason: null, note: '' },
    toInput: (values) => ({ ...values, subject_type: subjectType, subject_id: subjectId }),
    shouldResetOnSuccess: true,
    onSubmit: async (body) => {
      await createReport({ params: { id: community.id }, body });
      sheetProps.onClose();
      showToast({ message: t('moderation.report.sent'), tone: 'success' });
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={t(`moderation.report.title.${subjectType}`)}
      footer={<SubmitButton form={form} label={t('moderation.report.send')} />}
    >
      <Form form={form}>
        <ChoiceField
          {...form.getFieldProps('reason')}
          label={t('moderation.report.reason')}
          variant="rows"
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`moderation.reasons.${value}`),
          }))}
        />
        <TextField
          {...form.getFieldProps('note')}
          label={t('moderation.report.note')}
          isOptional
          multiline
          maxLength={COMMENT_MAX_LENGTH}
        />
      </Form>
      <Text variant="caption" color="muted">
        {t('moderation.report.privacy')}
      </Text>
    </Sheet>
  );
};
