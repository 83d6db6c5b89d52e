import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { getCalendarDate } from '@hourkin/domain/dates';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { Form } from '@/components/form/Form';
import { HoursField } from '@/components/form/HoursField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatShortHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';

interface CompleteSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  request: HelpRequest;
  onLogged: (request: HelpRequest) => void;
}

/** Logs the hours of an accepted request, or corrects those of a completed one. */
export const CompleteSheet = ({ request, onLogged, ...sheetProps }: CompleteSheetProps) => {
  const { t } = useTranslation();
  const community = useCurrentCommunity();
  const completeRequest = useCommand(requestRoutes.completeRequest);
  const today = getCalendarDate(new Date(), community.time_zone);

  const defaultValues: { actual_minutes: number; worked_on: string | null } = {
    actual_minutes: request.actual_minutes ?? request.est_minutes,
    worked_on: request.worked_on ?? today,
  };
  const form = useSchemaForm({
    schema: requestRoutes.completeRequest.body,
    defaultValues,
    onSubmit: async (body) => onLogged(await completeRequest({ params: { id: request.id }, body })),
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('requests.complete.title')}
      footer={<SubmitButton form={form} label={t('requests.complete.submit')} />}
    >
      <Form form={form}>
        <HoursField
          {...form.getFieldProps('actual_minutes')}
          label={t('requests.complete.hours')}
          hint={t('requests.complete.estimate', {
            hours: formatShortHoursWithUnit(request.est_minutes),
          })}
        />
        <DateField
          {...form.getFieldProps('worked_on')}
          label={t('requests.complete.workedOn')}
          maxDate={today}
        />
      </Form>
      <Text variant="caption" color="muted">
        {t('requests.complete.note', { name: getFirstName(request.requester.display_name) })}
      </Text>
    </Sheet>
  );
};
