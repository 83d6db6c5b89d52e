import type { Review } from '@hourkin/domain/api/reviews';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useActiveSheet } from '@/hooks/useActiveSheet';

interface ReportableReviewProps {
  review: Review;
}

/** A published review. Anyone but its author can report it to the admins. */
export const ReportableReview = ({ review }: ReportableReviewProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { openSheet, getSheetProps } = useActiveSheet<'report'>();
  if (review.from_id === user.id) return <ReviewCard review={review} />;

  return (
    <>
      <ReviewCard
        review={review}
        action={
          <IconButton
            icon="flag-outline"
            color="muted"
            label={t('profile.reviews.report', { name: review.author.display_name })}
            onPress={() => openSheet('report')}
          />
        }
      />
      <ReportSheet {...getSheetProps('report')} subjectType="review" subjectId={review.id} />
    </>
  );
};
