import type { Review } from '@hourkin/domain/api/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StarRating } from '@/components/form/StarRating';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatShortDate } from '@/lib/format/dates';

interface ReviewCardProps {
  review: Review;
  /** A control beside the author's name, such as an IconButton that reports the review. */
  action?: ReactNode;
}

export const ReviewCard = ({ review, action }: ReviewCardProps) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Avatar member={review.author} />
        <Stack gap="none" flex={1}>
          <Text variant="bodyStrong">{review.author.display_name}</Text>
          <Row isWrapping>
            <StarRating stars={review.stars} size={14} />
            <Text variant="caption" color="muted">
              {formatShortDate(review.created_at)}
            </Text>
          </Row>
        </Stack>
        {action}
      </Row>
      {review.comment ? <Text>{review.comment}</Text> : null}
      {review.entered_by_admin && (
        <Tag tone="neutral" label={t('requests.review.enteredByAdmin')} />
      )}
    </Card>
  );
};
