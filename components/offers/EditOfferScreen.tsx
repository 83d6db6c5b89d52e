import { OfferFieldsSchema, offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { getClassViewer } from '@hourkin/domain/classRules';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/form/DraftNotice';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGoBack } from '@/hooks/useGoBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toOfferFormValues } from '@/lib/form/offerForm';
import { OfferFields } from './OfferFields';

interface EditOfferScreenProps {
  offer: Offer;
}

export const EditOfferScreen = ({ offer }: EditOfferScreenProps) => {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const viewer = getClassViewer(offer, useCurrentUser().id, useCurrentTime());
  const frame = { title: t('offers.actions.edit'), fallbackHref: `/offers/${offer.id}` };
  const goBack = useGoBack(frame.fallbackHref);
  const updateOffer = useCommand(offerRoutes.updateOffer);

  const form = useSchemaForm({
    schema: OfferFieldsSchema,
    defaultValues: toOfferFormValues(offer),
    draftName: `offer.edit.${offer.id}`,
    onSubmit: async (body) => {
      await updateOffer({ params: { id: offer.id }, body });
      closeForm(t('offers.form.saved'), goBack);
    },
  });

  if (!viewer.isAllowed('edit')) {
    return (
      <Screen {...frame} kind="detail">
        <EmptyState
          icon="lock-closed-outline"
          title={t('offers.form.lockedTitle')}
          message={t('offers.form.lockedMessage')}
          action={{ label: t('offers.backToClass'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      kind="detail"
      gap="lg"
      footer={<SubmitButton form={form} label={t('offers.form.save')} />}
    >
      <DraftNotice form={form} />
      {offer.participants.length > 0 && (
        <Callout tone="brand" message={t('offers.form.editNote')} />
      )}
      <OfferFields form={form} savedOffer={offer} />
    </Screen>
  );
};
