import { committeeRoutes } from '@hourkin/domain/api/committees';
import { NAME_MAX_LENGTH } from '@hourkin/domain/limits';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface CommitteeNameSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  currentName?: string;
  submitLabel: string;
  /** The sheet closes when this resolves. */
  onSubmit: (body: { name: string }) => Promise<unknown>;
}

export const CommitteeNameSheet = ({
  currentName,
  submitLabel,
  onSubmit,
  ...sheetProps
}: CommitteeNameSheetProps) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: committeeRoutes.createCommittee.body,
    defaultValues: { name: currentName ?? '' },
    shouldResetOnSuccess: currentName === undefined,
    onSubmit: (body) => onSubmit(body).then(sheetProps.onClose),
  });

  return (
    <Sheet {...sheetProps} footer={<SubmitButton form={form} label={submitLabel} />}>
      <Form form={form}>
        <TextField
          {...form.getFieldProps('name')}
          label={t('committees.form.name')}
          placeholder={t('committees.form.namePlaceholder')}
          maxLength={NAME_MAX_LENGTH}
        />
      </Form>
    </Sheet>
  );
};
