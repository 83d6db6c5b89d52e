import { communityRoutes } from '@hourkin/domain/api/communities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeScreen } from '@/components/auth/WelcomeScreen';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { LogoPicker } from '@/components/media/LogoPicker';
import { Text } from '@/components/ui/Text';
import { useCreateCommunity } from '@/hooks/communities/useCreateCommunity';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getDeviceRegion } from '@/lib/device/region';
import type { LocalFile } from '@/lib/media/localFile';
import { CommunityFields } from './CommunityFields';

export const CreateCommunityScreen = () => {
  const { t } = useTranslation();
  const createCommunity = useCreateCommunity();
  const [region] = useState(getDeviceRegion);
  const [logo, setLogo] = useState<LocalFile | null>(null);
  const form = useSchemaForm({
    schema: communityRoutes.createCommunity.body,
    defaultValues: { name: '', description: '' },
    toInput: (values) => ({ ...values, ...region }),
    draftName: 'community',
    onSubmit: (details) => createCommunity(details, logo),
  });

  return (
    <WelcomeScreen
      title={t('communities.create.title')}
      intro={t('communities.create.intro')}
      fallbackHref="/communities"
      footer={<SubmitButton form={form} label={t('communities.create.title')} />}
    >
      <Form form={form}>
        <CommunityFields
          name={form.getFieldProps('name')}
          description={form.getFieldProps('description')}
        />
      </Form>
      <LogoPicker communityName={form.values.name} value={logo} onChange={setLogo} />
      <Text variant="caption" color="muted">
        {t('communities.create.region', {
          timeZone: region.time_zone.replaceAll('_', ' '),
          currency: region.currency,
        })}
      </Text>
    </WelcomeScreen>
  );
};
