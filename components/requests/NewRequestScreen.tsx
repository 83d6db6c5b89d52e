import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useToast } from '@/contexts/ToastContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';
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
  const { showToast } = useToast();
  const { openSheet, getSheetProps } = useActiveSheet<'discard'>();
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
      showToast({ message: t('requests.form.sent'), tone: 'success' });
      router.replace(`/requests/${request.id}`);
    },
  });
  const [isDraftRestored, setIsDraftRestored] = useState(!shallow(form.values, defaultValues));

  const discardDraft = () => {
    form.reset();
    setIsDraftRestored(false);
  };

  return (
    <Screen
      kind="detail"
      title={t('requests.form.newTitle')}
      fallbackHref="/requests"
      gap="lg"
      headerAction={
        isDraftRestored && (
          <Button
            variant="ghost"
            isCompact
            label={t('requests.form.startAgain')}
            onPress={() => openSheet('discard')}
          />
        )
      }
      footer={<SubmitButton form={form} label={t('requests.askForHelp')} />}
    >
      <Callout
        tone="brand"
        message={t(isDraftRestored ? 'requests.form.draftRestored' : 'requests.form.noCredit')}
      />
      <Form form={form}>
        <AddresseeField
          {...form.getFieldProps('addressee_id')}
          label={t('requests.form.audience')}
        />
        <RequestTermsFields form={form} />
        <RequestScheduleFields form={form} />
      </Form>
      <ConfirmSheet
        {...getSheetProps('discard')}
        title={t('requests.form.discardTitle')}
        message={t('requests.form.discardMessage')}
        confirmLabel={t('requests.form.startAgain')}
        isDestructive
        onConfirm={discardDraft}
      />
    </Screen>
  );
};
