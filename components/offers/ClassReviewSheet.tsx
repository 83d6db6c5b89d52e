import { offerRoutes, type Offer } from '@hourkin/domain/api/offers';
import { useTranslation } from 'react-i18next';
import { Form } from '@/components/form/Form';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ReviewFields } from '@/components/reviews/ReviewFields';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';

interface ClassReviewSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  offer: Offer;
}

export const ClassReviewSheet = ({ offer, ...sheetProps }: ClassReviewSheetProps) => {
  const { t } = useTranslation();
  const reviewOffer = useCommand(offerRoutes.reviewOffer);
  const name = getFirstName(offer.teacher.display_name);

  const form = useSchemaForm({
    schema: offerRoutes.reviewOffer.body,
    defaultValues: { stars: 0, comment: '' },
    draftName: `review.${offer.id}`,
    onSubmit: async (body) => {
      await reviewOffer({ params: { id: offer.id }, body });
      sheetProps.onClose();
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('offers.review.title', { name })}
      footer={<SubmitButton form={form} label={t('offers.review.send')} />}
    >
      <Form form={form}>
        <ReviewFields stars={form.getFieldProps('stars')} comment={form.getFieldProps('comment')} />
        <Text variant="caption" color="muted">
          {offer.settled_at
            ? t('offers.review.effectAfterCredit')
            : t('offers.review.effect', { name, hours: formatHoursWithUnit(offer.minutes) })}
        </Text>
      </Form>
    </Sheet>
  );
};
