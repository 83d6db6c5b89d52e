import { offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { getAttendeeIds } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/form/CheckboxRow';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/contexts/ToastContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatHoursWithUnit } from '@/lib/format/hours';

interface AttendanceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  offer: Offer;
}

export const AttendanceSheet = ({ offer, ...sheetProps }: AttendanceSheetProps) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const holdOffer = useCommand(offerRoutes.holdOffer);

  const participantIds = offer.participants.map((seat) => seat.member_id);
  // A participant who leaves the community loses their row, and so could not be unchecked.
  const filterParticipantIds = (ids: string[]) => ids.filter((id) => participantIds.includes(id));

  const form = useSchemaForm({
    schema: offerRoutes.holdOffer.body,
    defaultValues: { attendee_ids: getAttendeeIds(offer) },
    toInput: (values) => ({ attendee_ids: filterParticipantIds(values.attendee_ids) }),
    onSubmit: async (body) => {
      await holdOffer({ params: { id: offer.id }, body });
      sheetProps.onClose();
      showToast({ message: t('offers.attendance.saved'), tone: 'success' });
    },
  });

  const checkedIds = filterParticipantIds(form.values.attendee_ids);
  const isEveryoneChecked = checkedIds.length === participantIds.length;
  const hours = formatHoursWithUnit(offer.minutes * checkedIds.length);

  const setChecked = (memberId: string, isChecked: boolean) => {
    const otherIds = checkedIds.filter((id) => id !== memberId);
    form.setValue('attendee_ids', isChecked ? [...otherIds, memberId] : otherIds);
  };

  return (
    <Sheet
      {...sheetProps}
      title={t('offers.attendance.title')}
      footer={
        <>
          <Text variant="caption" color="muted" aria-live="polite">
            {checkedIds.length > 0
              ? t('offers.attendance.effect', { hours })
              : t('offers.attendance.nobody')}
          </Text>
          <SubmitButton form={form} label={t('offers.attendance.save')} />
        </>
      }
    >
      <Stack gap="sm">
        <Row justify="space-between" isWrapping>
          <Text variant="secondary" color="muted">
            {t('offers.attendance.count', {
              ticked: checkedIds.length,
              total: participantIds.length,
            })}
          </Text>
          <Button
            variant="ghost"
            isCompact
            label={t(isEveryoneChecked ? 'offers.attendance.clear' : 'offers.attendance.tickAll')}
            onPress={() => form.setValue('attendee_ids', isEveryoneChecked ? [] : participantIds)}
          />
        </Row>
        {offer.participants.map(({ member }) => (
          <CheckboxRow
            key={member.id}
            label={member.display_name}
            leading={<Avatar member={member} size={34} />}
            value={checkedIds.includes(member.id)}
            onChange={(isChecked) => setChecked(member.id, isChecked)}
          />
        ))}
      </Stack>
    </Sheet>
  );
};
