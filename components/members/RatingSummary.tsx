import { useTranslation } from 'react-i18next';
import { IconLabel } from '@/components/ui/IconLabel';
import { useMemberProfile } from '@/hooks/members/useMembers';

interface RatingSummaryProps {
  userId: string;
}

export const RatingSummary = ({ userId }: RatingSummaryProps) => {
  const { t } = useTranslation();
  const { data: member } = useMemberProfile(userId);
  if (!member?.rating) return null;
  return (
    <IconLabel
      icon="star"
      variant="captionStrong"
      color="accentText"
      label={t('profile.reviews.rating', { rating: member.rating, count: member.rating_count })}
    />
  );
};
