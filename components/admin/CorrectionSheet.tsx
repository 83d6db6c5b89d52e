import { adminRoutes, type Exchange } from '@hourkin/domain/api/admin';
import { listCorrectableReceivers, listRefunds } from '@hourkin/domain/corrections';
import { COMMENT_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { HoursField } from '@/components/form/HoursField';
import { SelectField } from '@/components/form/SelectField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';

interface CorrectionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  exchange: Exchange;
}

export const CorrectionSheet = ({ exchange, ...sheetProps }: CorrectionSheetProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showToast } = useToast();
  const correctCredit = useCommand(adminRoutes.correctCredit);
  const receivers = listCorrectableReceivers(exchange, user.id);
  const isPayer = exchange.receivers.some(
    ({ member, minutes }) => member.id === user.id && minutes > 0,
  );
  // A null receiver_id corrects every receiver, which an admin who paid may not do.
  const defaultReceiverId = isPayer ? (receivers[0]?.member.id ?? null) : null;

  const getCurrentMinutes = (receiverId: string | null): number => {
    const selected = receivers.filter(({ member }) => !receiverId || member.id === receiverId);
    return Math.max(0, ...selected.map(({ minutes }) => minutes));
  };

  const form = useSchemaForm({
    schema: adminRoutes.correctCredit.body,
    defaultValues: {
      receiver_id: defaultReceiverId,
      minutes: getCurrentMinutes(defaultReceiverId),
      note: '',
    },
    shouldResetOnSuccess: true,
    onSubmit: async (body) => {
      await correctCredit({
        params: { id: exchange.community_id, exchange_id: exchange.id },
        body,
      });
      sheetProps.onClose();
      showToast({ message: t('admin.correction.saved'), tone: 'success' });
    },
  });

  const currentMinutes = getCurrentMinutes(form.values.receiver_id);
  const refunds = listRefunds(exchange, form.values);
  const [firstRefund] = refunds;

  return (
    <Sheet
      {...sheetProps}
      title={t('admin.correction.title')}
      footer={<SubmitButton form={form} label={t('admin.correction.save')} />}
    >
      <Text color="muted">{t('admin.correction.intro')}</Text>
      <Form form={form}>
        {exchange.receivers.length > 1 && (
          <SelectField
            {...form.getFieldProps('receiver_id')}
            label={t('admin.correction.receiver')}
            placeholder={t('admin.correction.everyone')}
            options={receivers.map(({ member }) => ({
              value: member.id,
              label: member.display_name,
            }))}
            onClear={isPayer ? undefined : () => form.setValue('receiver_id', null)}
          />
        )}
        <HoursField
          {...form.getFieldProps('minutes')}
          label={t(`admin.correction.hours.${exchange.subject_type}`)}
          hint={t('admin.correction.current', { hours: formatHoursWithUnit(currentMinutes) })}
          min={0}
          max={currentMinutes}
        />
        <TextField
          {...form.getFieldProps('note')}
          label={t('admin.correction.note')}
          hint={t('admin.correction.noteHint')}
          multiline
          maxLength={COMMENT_MAX_LENGTH}
        />
      </Form>
      <Callout
        tone={firstRefund ? 'accent' : 'neutral'}
        icon="swap-horizontal-outline"
        message={
          firstRefund
            ? t('admin.correction.effect', {
                count: refunds.length,
                hours: formatHoursWithUnit(refunds.reduce((sum, { minutes }) => sum + minutes, 0)),
                giver: getFirstName(exchange.giver.display_name),
                receiver: getFirstName(firstRefund.member.display_name),
              })
            : t('admin.correction.noEffect')
        }
      />
    </Sheet>
  );
};
