import { useTranslation } from 'react-i18next';
import { SendCodeButton } from '@/components/auth/SendCodeButton';
import { CodeField } from '@/components/form/CodeField';
import { PasswordField } from '@/components/form/PasswordField';
import type { FieldProps } from '@/components/form/useField';
import { Stack } from '@/components/ui/Stack';
import { useCurrentUser } from '@/contexts/AccountContext';
import type { ProofMethod } from '@/lib/auth/identityProof';

interface IdentityProofFieldsProps {
  method: Omit<FieldProps<ProofMethod>, 'label'>;
  password: Omit<FieldProps<string>, 'label'>;
  code: Omit<FieldProps<string>, 'label'>;
}

/** Asks for the password, or for a code that is mailed to the current address. */
export const IdentityProofFields = ({ method, password, code }: IdentityProofFieldsProps) => {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  return (
    <Stack gap="xs">
      {method.value === 'password' ? (
        <PasswordField
          label={t('settings.proof.password')}
          autoComplete="current-password"
          {...password}
        />
      ) : (
        <CodeField
          kind="signIn"
          label={t('auth.code.label')}
          hint={t('settings.proof.codeHint', { email })}
          {...code}
        />
      )}
      <SendCodeButton
        email={email}
        intent="verify"
        label={t(`settings.proof.sendCode.${method.value}`)}
        onSent={() => method.onChange('code')}
      />
    </Stack>
  );
};
