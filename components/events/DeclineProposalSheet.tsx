import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import { COMMENT_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getFirstName } from '@/lib/format/names';

interface DeclineProposalSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  proposal: CommunityEvent;
}

export const DeclineProposalSheet = ({ proposal, ...sheetProps }: DeclineProposalSheetProps) => {
  const { t } = useTranslation();
  const declineProposal = useCommand(eventRoutes.declineProposal);
  const name = getFirstName(proposal.author.display_name);

  const form = useSchemaForm({
    schema: eventRoutes.declineProposal.body,
    defaultValues: { note: '' },
    onSubmit: async (body) => {
      await declineProposal({ params: { id: proposal.id }, body });
      sheetProps.onClose();
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('events.proposals.declineTitle')}
      footer={
        <SubmitButton
          form={form}
          variant="destructive"
          label={t('events.proposals.declineConfirm')}
        />
      }
    >
      <Form form={form}>
        <TextField
          {...form.getFieldProps('note')}
          label={t('events.proposals.declineNote', { name })}
          hint={t('events.proposals.declineHint')}
          maxLength={COMMENT_MAX_LENGTH}
          isOptional
          multiline
        />
      </Form>
    </Sheet>
  );
};
