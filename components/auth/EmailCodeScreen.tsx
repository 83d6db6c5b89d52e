import { EmailSchema } from '@hourkin/domain/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useCompleteSignIn } from '@/hooks/auth/useCompleteSignIn';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { redeemEmailCode, requestEmailCode } from '@/lib/auth/emailCodes';
import { AlternativeLink } from './AlternativeLink';
import { CodeEntryForm } from './CodeEntryForm';
import { EmailField } from './EmailField';
import { SendCodeButton } from './SendCodeButton';
import { WelcomeScreen } from './WelcomeScreen';

interface EmailCodeScreenProps {
  intent: 'sign_in' | 'reset';
  initialEmail?: string;
}

const EmailFormSchema = v.object({ email: EmailSchema });

/** Asks for an address, mails a code to it, and signs in with that code. */
export const EmailCodeScreen = ({ intent, initialEmail = '' }: EmailCodeScreenProps) => {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: EmailFormSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await requestEmailCode(email, intent);
      setRecipient(email);
    },
  });

  const skipToCodeEntry = () => {
    if (form.validateFields(['email'])) setRecipient(v.parse(EmailSchema, form.values.email));
  };

  if (recipient) {
    return (
      <WelcomeScreen
        key="code"
        title={t('auth.code.title')}
        intro={t('auth.code.intro', { email: recipient })}
        onBack={() => setRecipient(null)}
      >
        <CodeEntryForm
          submitLabel={t('auth.continue')}
          onSubmit={async (code) => completeSignIn(await redeemEmailCode(recipient, code), intent)}
        />
        <SendCodeButton email={recipient} intent={intent} />
      </WelcomeScreen>
    );
  }

  return (
    <WelcomeScreen
      title={t(`auth.emailCode.${intent}.title`)}
      intro={t(`auth.emailCode.${intent}.intro`)}
      fallbackHref="/sign-in"
    >
      <Form form={form}>
        <EmailField {...form.getFieldProps('email')} />
        <SubmitButton form={form} label={t(`auth.emailCode.${intent}.submit`)} />
      </Form>
      <AlternativeLink
        question={t('auth.emailCode.hasCode')}
        label={t('auth.emailCode.enterCode')}
        onPress={skipToCodeEntry}
      />
    </WelcomeScreen>
  );
};
