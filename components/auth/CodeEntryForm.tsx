import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hourkin/domain/codes';
import { SignInCodeSchema } from '@hourkin/domain/fields';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { CodeField } from '@/components/form/CodeField';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface CodeEntryFormProps {
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
}

const CodeFormSchema = v.object({ code: SignInCodeSchema });

export const CodeEntryForm = ({ submitLabel, onSubmit }: CodeEntryFormProps) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: CodeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <Form form={form}>
      <CodeField
        kind="signIn"
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        autoFocus
        {...form.getFieldProps('code')}
      />
      <SubmitButton form={form} label={submitLabel} />
    </Form>
  );
};
