import { eventRoutes, type CommunityEvent } from '@hourkin/domain/api/events';
import { TITLE_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatMoney, toAmountInput } from '@/lib/format/money';
import { MoneyField } from './MoneyField';

interface RecordDonationSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  event: CommunityEvent;
}

export const RecordDonationSheet = ({ event, ...sheetProps }: RecordDonationSheetProps) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const recordDonation = useCommand(eventRoutes.recordDonation);

  const form = useSchemaForm({
    schema: eventRoutes.recordDonation.body,
    defaultValues: { amount: '', note: '' },
    toInput: ({ amount, note }) => ({ amount: toAmountInput(amount, event.currency), note }),
    shouldResetOnSuccess: true,
    onSubmit: async (body) => {
      await recordDonation({ params: { id: event.id }, body });
      sheetProps.onClose();
      const amount = formatMoney(body.amount, event.currency);
      showToast({ message: t('events.fundraising.recorded', { amount }), tone: 'success' });
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('events.fundraising.record')}
      footer={<SubmitButton form={form} label={t('events.fundraising.save')} />}
    >
      <Form form={form}>
        <MoneyField
          {...form.getFieldProps('amount')}
          label={t('events.fundraising.amount')}
          currency={event.currency}
        />
        <TextField
          {...form.getFieldProps('note')}
          label={t('events.fundraising.note')}
          placeholder={t('events.fundraising.notePlaceholder')}
          hint={t('events.fundraising.noteHint')}
          maxLength={TITLE_MAX_LENGTH}
          isOptional
        />
      </Form>
    </Sheet>
  );
};
