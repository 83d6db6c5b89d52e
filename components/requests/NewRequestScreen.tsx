import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { Callout } from '@/components/ui/Callout';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  createRequestFormSchema,
  EMPTY_REQUEST_VALUES,
  FLEXIBLE_TIMING,
  toRequestFormInput,
  toRequestFormValues,
  type RequestFormValues,
} from '@/lib/form/requestForm';
import { AddresseeField } from './AddresseeField';
import { RequestScheduleFields, RequestTermsFields } from './RequestFields';

interface NewRequestScreenProps {
  addresseeId?: string;
  /** An earlier request to copy, except for its date. */
  original?: HelpRequest;
}

export const NewRequestScreen = ({ addresseeId, original }: NewRequestScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const community = useCurrentCommunity();
  const closeForm = useCloseForm();
  const createRequest = useCommand(requestRoutes.createRequest);

  const defaultValues: RequestFormValues = original
    ? { ...toRequestFormValues(original), ...FLEXIBLE_TIMING }
    : { ...EMPTY_REQUEST_VALUES, addressee_id: addresseeId ?? null };

  const form = useSchemaForm({
    schema: createRequestFormSchema(),
    defaultValues,
    toInput: toRequestFormInput,
    draftName: `request.${original?.id ?? addresseeId ?? 'new'}`,
    onSubmit: async (body) => {
      const request = await createRequest({ params: { id: community.id }, body });
      closeForm(t('requests.form.sent'), () => router.replace(`/requests/${request.id}`));
    },
  });

  const isInitiallyAddressed = defaultValues.addressee_id !== null;
  const addresseeField = (
    <AddresseeField {...form.getFieldProps('addressee_id')} label={t('requests.form.audience')} />
  );

  return (
    <Screen
      kind="detail"
      title={t('requests.form.newTitle')}
      fallbackHref="/requests"
      gap="lg"
      footer={<SubmitButton form={form} label={t('requests.askForHelp')} />}
    >
      <DraftNotice form={form} />
      <Callout tone="brand" icon="heart-outline" message={t('requests.form.noCredit')} />
      <Form form={form}>
        {isInitiallyAddressed && addresseeField}
        <RequestTermsFields form={form} />
        {!isInitiallyAddressed && addresseeField}
        <RequestScheduleFields form={form} />
      </Form>
    </Screen>
  );
};
