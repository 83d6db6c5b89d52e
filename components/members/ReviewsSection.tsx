import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TileFallback } from '@/components/navigation/TileFallback';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { TileLabel } from '@/components/ui/TileLabel';
import { spacing } from '@/constants/theme';
import { useMemberReviews } from '@/hooks/members/useMembers';
import { RatingSummary } from './RatingSummary';
import { ReportableReview } from './ReportableReview';

interface ReviewsSectionProps {
  userId: string;
}

const PREVIEW_REVIEW_COUNT = 2;

/** A member's rating and latest reviews, with a link to the rest. */
export const ReviewsSection = ({ userId }: ReviewsSectionProps) => {
  const { t } = useTranslation();
  const query = useMemberReviews(userId);
  const label = t('profile.reviews.title');
  if (!query.data) return <TileFallback label={label} query={query} />;

  if (query.data.length === 0) {
    return (
      <Tile label={label}>
        <Text variant="secondary" color="muted">
          {t('profile.reviews.emptyMessage')}
        </Text>
      </Tile>
    );
  }
  return (
    <>
      <Row justify="space-between" isWrapping style={styles.heading}>
        <TileLabel label={label} />
        <RatingSummary userId={userId} />
      </Row>
      {query.data.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
        <ReportableReview key={review.id} review={review} />
      ))}
      {query.data.length > PREVIEW_REVIEW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={t('profile.reviews.seeAll')}
          href={`/members/${userId}/reviews`}
          style={styles.link}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  link: { marginBottom: spacing.md },
});
