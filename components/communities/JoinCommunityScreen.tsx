import { communityRoutes } from '@hourkin/domain/api/communities';
import { useTranslation } from 'react-i18next';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { CodeField } from '@/components/form/CodeField';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useJoinCommunity } from '@/hooks/communities/useJoinCommunity';
import { useSchemaForm } from '@/hooks/useSchemaForm';

/** Reduces a pasted link or invitation text to its code. Other text is returned unchanged. */
const extractCode = (text: string): string => /\/join\/(\w+)/i.exec(text)?.[1] ?? text;

export const JoinCommunityScreen = () => {
  const { t } = useTranslation();
  const joinCommunity = useJoinCommunity();
  const form = useSchemaForm({
    schema: communityRoutes.joinCommunity.body,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => joinCommunity(code),
  });

  return (
    <WelcomeScreen
      title={t('communities.join.title')}
      intro={t('communities.join.intro')}
      hasExplanation
      fallbackHref="/communities"
    >
      <Form form={form}>
        <CodeField
          kind="join"
          label={t('communities.joiningCode')}
          hint={t('communities.join.visibility')}
          autoFocus
          {...form.getFieldProps('code')}
          onChange={(text) => form.setValue('code', extractCode(text))}
        />
        <SubmitButton form={form} label={t('communities.join.submit')} />
      </Form>
    </WelcomeScreen>
  );
};
