import { DESCRIPTION_MAX_LENGTH, PLACE_MAX_LENGTH, TITLE_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { HoursField } from '@/components/form/HoursField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { RequestFormValues } from '@/lib/form/requestForm';
import { listSkillOptions } from '@/lib/format/skills';

interface RequestFieldsProps {
  form: SchemaForm<RequestFormValues>;
}

/** The fields that are fixed once a volunteer has accepted. */
export const RequestTermsFields = ({ form }: RequestFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.getFieldProps('title')}
        label={t('requests.form.title')}
        placeholder={t('requests.form.titlePlaceholder')}
        maxLength={TITLE_MAX_LENGTH}
      />
      <TextField
        {...form.getFieldProps('description')}
        label={t('requests.form.description')}
        placeholder={t('requests.form.descriptionPlaceholder')}
        maxLength={DESCRIPTION_MAX_LENGTH}
        isOptional
        multiline
      />
      <SelectField
        {...form.getFieldProps('category')}
        label={t('requests.form.category')}
        options={listSkillOptions(t)}
      />
      <HoursField
        {...form.getFieldProps('est_minutes')}
        label={t('requests.form.estimate')}
        hint={t('requests.form.estimateHint')}
      />
    </>
  );
};

export const RequestScheduleFields = ({ form }: RequestFieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        {...form.getFieldProps('timing')}
        label={t('requests.form.timing')}
        options={[
          { value: 'flexible', icon: 'infinite-outline', label: t('requests.flexible') },
          { value: 'dated', icon: 'calendar-outline', label: t('requests.form.dated') },
        ]}
      />
      {form.values.timing === 'dated' && (
        <>
          <DateField
            {...form.getFieldProps('due_date')}
            label={t('requests.form.date')}
            hint={form.values.addressee_id ? t('requests.form.pastDateHint') : undefined}
          />
          <TimeField
            {...form.getFieldProps('due_time')}
            label={t('requests.form.time')}
            isOptional
          />
        </>
      )}
      <TextField
        {...form.getFieldProps('place')}
        label={t('requests.form.place')}
        hint={t('requests.form.placeHint')}
        maxLength={PLACE_MAX_LENGTH}
        isOptional
      />
      <TextField
        {...form.getFieldProps('private_details')}
        label={t('requests.form.privateDetails')}
        hint={t('requests.form.privateDetailsHint')}
        maxLength={DESCRIPTION_MAX_LENGTH}
        isOptional
        multiline
      />
    </>
  );
};
