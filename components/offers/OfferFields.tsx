import type { Offer } from '@hourkin/domain/api/offers';
import { MAX_SEATS, MIN_SEATS } from '@hourkin/domain/classRules';
import { DESCRIPTION_MAX_LENGTH, PLACE_MAX_LENGTH, TITLE_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { CountField } from '@/components/form/CountField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Form } from '@/components/form/Form';
import { HoursField } from '@/components/form/HoursField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { OfferFormValues } from '@/lib/form/offerForm';
import { listSkillOptions } from '@/lib/format/skills';

interface OfferFieldsProps {
  form: SchemaForm<OfferFormValues>;
  /** The class being edited. Its participants limit the seats and the hours. */
  savedOffer?: Offer;
}

export const OfferFields = ({ form, savedOffer }: OfferFieldsProps) => {
  const { t } = useTranslation();
  const count = savedOffer?.participants.length ?? 0;
  const hasParticipants = count > 0;

  return (
    <Form form={form}>
      <TextField
        {...form.getFieldProps('title')}
        label={t('offers.form.title')}
        placeholder={t('offers.form.titlePlaceholder')}
        maxLength={TITLE_MAX_LENGTH}
      />
      <SelectField
        {...form.getFieldProps('skill')}
        label={t('offers.form.skill')}
        options={listSkillOptions(t)}
      />
      <TextField
        {...form.getFieldProps('description')}
        label={t('offers.form.description')}
        placeholder={t('offers.form.descriptionPlaceholder')}
        maxLength={DESCRIPTION_MAX_LENGTH}
        isOptional
        multiline
      />
      <DateTimeField {...form.getFieldProps('starts_at')} label={t('offers.form.start')} />
      <HoursField
        {...form.getFieldProps('minutes')}
        label={t('offers.form.hours')}
        hint={t(hasParticipants ? 'offers.form.hoursFixedHint' : 'offers.form.hoursHint')}
        max={hasParticipants ? savedOffer?.minutes : undefined}
      />
      <CountField
        {...form.getFieldProps('seats')}
        label={t('offers.form.seats')}
        hint={
          hasParticipants
            ? t('offers.form.seatsTakenHint', { count })
            : t('offers.form.seatsHint', { min: MIN_SEATS, max: MAX_SEATS })
        }
        min={Math.max(MIN_SEATS, count)}
        max={MAX_SEATS}
      />
      <TextField
        {...form.getFieldProps('place')}
        label={t('offers.form.place')}
        hint={t('offers.form.placeHint')}
        maxLength={PLACE_MAX_LENGTH}
        isOptional
      />
    </Form>
  );
};
