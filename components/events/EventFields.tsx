import type { Committee } from '@hourkin/domain/api/committees';
import { EVENT_TYPES } from '@hourkin/domain/api/eventFields';
import { DESCRIPTION_MAX_LENGTH, PLACE_MAX_LENGTH, TITLE_MAX_LENGTH } from '@hourkin/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { addDuration, getDurationMs, type EventFormValues } from '@/lib/form/eventForm';
import { MoneyField } from './MoneyField';

interface EventFieldsProps {
  form: SchemaForm<EventFormValues>;
}

interface EventBasicFieldsProps extends EventFieldsProps {
  committees: readonly Committee[];
  isCommitteeOptional?: boolean;
}

interface EventFundraisingFieldsProps extends EventFieldsProps {
  currency: string;
}

export const EventBasicFields = ({
  form,
  committees,
  isCommitteeOptional = true,
}: EventBasicFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        {...form.getFieldProps('type')}
        label={t('events.form.type')}
        options={EVENT_TYPES.map((type) => ({ value: type, label: t(`events.types.${type}`) }))}
      />
      <TextField
        {...form.getFieldProps('title')}
        label={t('events.form.title')}
        placeholder={t(`events.form.titlePlaceholders.${form.values.type}`)}
        maxLength={TITLE_MAX_LENGTH}
      />
      <TextField
        {...form.getFieldProps('description')}
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        maxLength={DESCRIPTION_MAX_LENGTH}
        isOptional
        multiline
      />
      {committees.length > 0 && (
        <SelectField
          {...form.getFieldProps('committee_id')}
          label={t('events.form.committee')}
          options={committees.map(({ id, name }) => ({ value: id, label: name }))}
          placeholder={t('events.form.noCommittee')}
          isOptional={isCommitteeOptional}
          onClear={isCommitteeOptional ? () => form.setValue('committee_id', null) : undefined}
        />
      )}
    </>
  );
};

/** Moving the start moves the end with it. */
export const EventScheduleFields = ({ form }: EventFieldsProps) => {
  const { t } = useTranslation();
  const { starts_at: start, ends_at: end } = form.values;
  // `starts_at` is empty while a date is partly typed, so the duration is kept until it is complete.
  const [lastDurationMs, setLastDurationMs] = useState(() => getDurationMs(start, end));

  const moveStart = (nextStart: string | null) => {
    const durationMs = start ? getDurationMs(start, end) : lastDurationMs;
    setLastDurationMs(durationMs);
    form.setValue('starts_at', nextStart);
    if (nextStart) form.setValue('ends_at', addDuration(nextStart, durationMs));
  };

  return (
    <>
      <DateTimeField
        {...form.getFieldProps('starts_at')}
        label={t('events.form.start')}
        onChange={moveStart}
      />
      <DateTimeField {...form.getFieldProps('ends_at')} label={t('events.form.end')} />
      <TextField
        {...form.getFieldProps('location')}
        label={t('events.form.location')}
        placeholder={t('events.form.locationPlaceholder')}
        maxLength={PLACE_MAX_LENGTH}
        isOptional
      />
    </>
  );
};

export const EventFundraisingFields = ({ form, currency }: EventFundraisingFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <MoneyField
        {...form.getFieldProps('goal_amount')}
        label={t('events.form.goal')}
        hint={t('events.form.goalHint')}
        currency={currency}
        isOptional
      />
      <TextField
        {...form.getFieldProps('donation_url')}
        label={t('events.form.donationUrl')}
        hint={t('events.form.donationUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
    </>
  );
};
