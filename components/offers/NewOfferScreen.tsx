import { OfferFieldsSchema, offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/form/DraftNotice';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/navigation/Screen';
import { Callout } from '@/components/ui/Callout';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useCloseForm } from '@/hooks/useCloseForm';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createEmptyOfferValues, createRepeatedOfferValues } from '@/lib/form/offerForm';
import { OfferFields } from './OfferFields';

interface NewOfferScreenProps {
  /** An earlier class to repeat. */
  original?: Offer;
}

export const NewOfferScreen = ({ original }: NewOfferScreenProps) => {
  const { t } = useTranslation();
  const router = useRouter();
  const community = useCurrentCommunity();
  const closeForm = useCloseForm();
  const createOffer = useCommand(offerRoutes.createOffer);
  const [defaultValues] = useState(() =>
    original ? createRepeatedOfferValues(original, new Date()) : createEmptyOfferValues(new Date()),
  );

  const form = useSchemaForm({
    schema: OfferFieldsSchema,
    defaultValues,
    draftName: original ? `offer.repeat.${original.id}` : 'offer.new',
    onSubmit: async (body) => {
      const offer = await createOffer({ params: { id: community.id }, body });
      closeForm(t('offers.form.published'), () => router.replace(`/offers/${offer.id}`));
    },
  });

  return (
    <Screen
      kind="detail"
      title={t(original ? 'offers.actions.repeat' : 'offers.newOffer')}
      fallbackHref="/offers"
      gap="lg"
      footer={<SubmitButton form={form} label={t('offers.form.publish')} />}
    >
      <DraftNotice form={form} />
      {!original && (
        <Callout tone="brand" icon="school-outline" message={t('offers.form.introduction')} />
      )}
      <OfferFields form={form} />
    </Screen>
  );
};
