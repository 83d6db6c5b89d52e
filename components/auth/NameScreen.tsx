import { authRoutes } from '@hourkin/domain/api/auth';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TermsNotice } from '@/components/legal/TermsNotice';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signOut } from '@/lib/auth/signOut';
import { AlternativeLink } from './AlternativeLink';
import { NameField } from './NameField';
import { WelcomeScreen } from './WelcomeScreen';

/** Completes an account that was created by a magic link. */
export const NameScreen = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useCommand(authRoutes.updateCurrentUser);
  const form = useSchemaForm({
    schema: authRoutes.updateCurrentUser.body,
    defaultValues: { display_name: '' },
    onSubmit: (body) => updateUser({ body }),
  });

  return (
    <WelcomeScreen
      title={t('auth.chooseName.title')}
      intro={t('auth.chooseName.intro', { email: user.email })}
      isBackHidden
    >
      <Form form={form}>
        <NameField autoFocus {...form.getFieldProps('display_name')} />
        <SubmitButton form={form} label={t('auth.continue')} />
      </Form>
      <TermsNotice />
      <AlternativeLink
        question={t('auth.chooseName.wrongAddress')}
        label={t('auth.signOut.action')}
        onPress={() => signOut(user.id)}
      />
    </WelcomeScreen>
  );
};
