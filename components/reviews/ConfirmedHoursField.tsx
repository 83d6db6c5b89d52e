import { useTranslation } from 'react-i18next';
import { HoursField } from '@/components/form/HoursField';
import type { FieldProps } from '@/components/form/useField';
import { formatHoursWithUnit } from '@/lib/format/hours';

interface ConfirmedHoursFieldProps extends Omit<FieldProps<number>, 'label'> {
  volunteerName: string;
  loggedMinutes: number;
}

export const ConfirmedHoursField = ({
  volunteerName,
  loggedMinutes,
  ...fieldProps
}: ConfirmedHoursFieldProps) => {
  const { t } = useTranslation();
  const hours = formatHoursWithUnit(loggedMinutes);
  return (
    <HoursField
      {...fieldProps}
      label={t('requests.review.hours')}
      hint={t('requests.review.logged', { name: volunteerName, hours })}
      min={0}
      max={loggedMinutes}
    />
  );
};
