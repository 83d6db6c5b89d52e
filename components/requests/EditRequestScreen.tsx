import { requestRoutes, type HelpRequest } from '@hourkin/domain/api/requests';
import { isActionAllowed } from '@hourkin/domain/requestTransitions';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/form/DraftNotice';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  createRequestFormSchema,
  toRequestFormInput,
  toRequestFormValues,
} from '@/lib/form/requestForm';
import { getCounterpartName } from '@/lib/format/requests';
import { RequestScheduleFields, RequestTermsFields } from './RequestFields';

interface EditRequestScreenProps {
  request: HelpRequest;
}

export const EditRequestScreen = ({ request }: EditRequestScreenProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const closeForm = useCloseForm();
  const requestHref = `/requests/${request.id}`;
  const goBack = useGoBack(requestHref);
  const updateRequest = useCommand(requestRoutes.updateRequest);

  const canEditTerms = isActionAllowed(request, 'edit', user.id);
  const savedValues = toRequestFormValues(request);
  const { title, description, category, est_minutes } = savedValues;
  // A volunteer may accept while this form is open. Only the visible fields are saved then.
  const fixedValues = canEditTerms ? {} : { title, description, category, est_minutes };

  const form = useSchemaForm({
    schema: createRequestFormSchema(savedValues.due_date),
    defaultValues: savedValues,
    draftName: `request.edit.${request.id}`,
    toInput: (values) => toRequestFormInput({ ...values, ...fixedValues }),
    onSubmit: async (body) => {
      await updateRequest({ params: { id: request.id }, body });
      closeForm(t('requests.form.saved'), goBack);
    },
  });

  if (!isActionAllowed(request, 'reschedule', user.id)) {
    return (
      <Screen kind="detail" title={t('requests.actions.edit')} fallbackHref={requestHref}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('requests.form.lockedTitle')}
          message={t('requests.form.lockedMessage')}
          action={{ label: t('requests.backToRequest'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      kind="detail"
      title={t(canEditTerms ? 'requests.actions.edit' : 'requests.actions.reschedule')}
      eyebrow={canEditTerms ? undefined : request.title}
      fallbackHref={requestHref}
      footer={<SubmitButton form={form} label={t('requests.form.save')} />}
    >
      <DraftNotice form={form} />
      <Form form={form}>
        {canEditTerms ? (
          <RequestTermsFields form={form} />
        ) : (
          <Callout
            tone="brand"
            message={t('requests.form.rescheduleNote', {
              name: getCounterpartName(request, user.id),
            })}
          />
        )}
        <RequestScheduleFields form={form} />
      </Form>
    </Screen>
  );
};
