import type { Review } from '@hourkin/domain/api/reviews';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';

interface RequestReviewsProps {
  reviews: Review[];
  /** Until the request is closed, `reviews` holds only the user's own. */
  isClosed: boolean;
  onEdit: () => void;
}

export const RequestReviews = ({ reviews, isClosed, onEdit }: RequestReviewsProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { openSheet, getSheetProps } = useActiveSheet<Review['id']>();

  const renderAction = (review: Review) => {
    if (!isClosed) {
      const label = t('requests.actions.editReview');
      return <IconButton icon="create-outline" color="brand" label={label} onPress={onEdit} />;
    }
    if (review.from_id === user.id) return null;
    return (
      <>
        <IconButton
          icon="flag-outline"
          color="muted"
          label={t('requests.review.report', { name: review.author.display_name })}
          onPress={() => openSheet(review.id)}
        />
        <ReportSheet {...getSheetProps(review.id)} subjectType="review" subjectId={review.id} />
      </>
    );
  };

  return reviews.map((review) => (
    <Fragment key={review.id}>
      <ReviewCard review={review} action={renderAction(review)} />
      {!isClosed && (
        <IconLabel variant="caption" icon="eye-off-outline" label={t('requests.review.hidden')} />
      )}
    </Fragment>
  ));
};
