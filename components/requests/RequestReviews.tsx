import type { HelpRequest } from '@hourkin/domain/api/requests';
import { useTranslation } from 'react-i18next';
import { ReportableReview } from '@/components/members/ReportableReview';
import { IconLabel } from '@/components/ui/IconLabel';

interface RequestReviewsProps {
  request: HelpRequest;
}

/** Until the request is closed, the server sends only the user's own review. */
export const RequestReviews = ({ request: { reviews, status } }: RequestReviewsProps) => {
  const { t } = useTranslation();
  return (
    <>
      {reviews.map((review) => (
        <ReportableReview key={review.id} review={review} />
      ))}
      {status === 'completed' && reviews.length > 0 && (
        <IconLabel variant="caption" icon="eye-off-outline" label={t('requests.review.hidden')} />
      )}
    </>
  );
};
