import { adminRoutes } from '@hourkin/domain/api/admin';
import { communityRoutes } from '@hourkin/domain/api/communities';
import { useTranslation } from 'react-i18next';
import { CommunityFields } from '@/components/communities/CommunityFields';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { LogoEditor } from '@/components/media/LogoEditor';
import { Screen } from '@/components/navigation/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuery } from '@/hooks/useQuery';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SearchableOptionRow } from './SearchableOptionRow';

export const CommunityDetailsScreen = () => {
  const { t } = useTranslation();
  const { id, name, description, time_zone, currency } = useCurrentCommunity();
  const closeForm = useCloseForm();
  const goBack = useGoBack('/admin');
  const updateCommunity = useCommand(communityRoutes.updateCommunity);
  const optionsQuery = useQuery(adminRoutes.getRegionOptions, {});

  const form = useSchemaForm({
    schema: communityRoutes.updateCommunity.body,
    defaultValues: { name, description, time_zone, currency },
    draftName: 'communityDetails',
    onSubmit: async (body) => {
      await updateCommunity({ params: { id }, body });
      closeForm(t('admin.details.saved'), goBack);
    },
  });

  return (
    <Screen
      kind="detail"
      title={t('admin.details.title')}
      fallbackHref="/admin"
      gap="xl"
      footer={<SubmitButton form={form} label={t('admin.details.save')} />}
    >
      <DraftNotice form={form} />
      <LogoEditor />
      <Form form={form}>
        <CommunityFields
          name={form.getFieldProps('name')}
          description={form.getFieldProps('description')}
        />
      </Form>
      <RowGroup hint={t('admin.details.regionHint')}>
        <SearchableOptionRow
          {...form.getFieldProps('time_zone')}
          icon="globe-outline"
          label={t('admin.details.timeZone')}
          searchLabel={t('admin.details.searchTimeZones')}
          query={{ ...optionsQuery, data: optionsQuery.data?.time_zones }}
        />
        <SearchableOptionRow
          {...form.getFieldProps('currency')}
          icon="cash-outline"
          label={t('admin.details.currency')}
          searchLabel={t('admin.details.searchCurrencies')}
          query={{ ...optionsQuery, data: optionsQuery.data?.currencies }}
        />
      </RowGroup>
    </Screen>
  );
};
