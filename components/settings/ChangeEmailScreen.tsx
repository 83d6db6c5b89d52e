import { accountRoutes } from '@hourkin/domain/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlternativeLink } from '@/components/auth/AlternativeLink';
import { CodeEntryForm } from '@/components/auth/CodeEntryForm';
import { EmailField } from '@/components/auth/EmailField';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseSettingsForm } from '@/hooks/settings/useCloseSettingsForm';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { buildIdentityProof, getDefaultProofValues } from '@/lib/auth/identityProof';
import { IdentityProofFields } from './IdentityProofFields';
import { SettingsFormScreen } from './SettingsFormScreen';

export const ChangeEmailScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const closeForm = useCloseSettingsForm();
  const requestChange = useCommand(accountRoutes.requestEmailChange);
  const confirmChange = useCommand(accountRoutes.confirmEmailChange);
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: accountRoutes.requestEmailChange.body,
    defaultValues: { email: '', ...getDefaultProofValues(user) },
    toInput: (values) => ({ email: values.email, ...buildIdentityProof(values) }),
    onSubmit: async (body) => {
      await requestChange({ body });
      setPendingEmail(body.email);
    },
  });
  const returnToForm = () => setPendingEmail(null);

  if (pendingEmail) {
    const submitCode = async (code: string) => {
      await confirmChange({ body: { email: pendingEmail, code } });
      closeForm(t('settings.email.changed'));
    };
    return (
      <SettingsFormScreen
        title={t('auth.code.title')}
        intro={t('settings.email.codeIntro', { email: pendingEmail })}
        onBack={returnToForm}
      >
        <CodeEntryForm submitLabel={t('settings.email.title')} onSubmit={submitCode} />
        <AlternativeLink
          question={t('settings.email.noMail')}
          label={t('ui.retry')}
          onPress={returnToForm}
        />
      </SettingsFormScreen>
    );
  }

  return (
    <SettingsFormScreen
      title={t('settings.email.title')}
      intro={t('settings.email.intro', { email: user.email })}
    >
      <Form form={form}>
        <EmailField
          label={t('settings.email.label')}
          autoComplete="email"
          {...form.getFieldProps('email')}
        />
        <IdentityProofFields
          method={form.getFieldProps('method')}
          password={form.getFieldProps('password')}
          code={form.getFieldProps('code')}
        />
        <SubmitButton form={form} label={t('auth.continue')} />
      </Form>
    </SettingsFormScreen>
  );
};
