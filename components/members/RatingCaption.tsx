import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface RatingCaptionProps {
  rating: number | null | undefined;
  description: string;
}

/** The line under a member's name: their rating, if they have one, and `description`. */
export const RatingCaption = ({ rating, description }: RatingCaptionProps) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {rating ? <Icon name="star" size={14} color="accent" /> : null}
      <Text variant="caption" color="muted">
        {rating ? t('profile.member.ratingCaption', { rating, description }) : description}
      </Text>
    </Row>
  );
};
