import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/navigation/ListScreen';
import { useMemberProfile, useMemberReviews } from '@/hooks/members/useMembers';
import { RatingSummary } from './RatingSummary';
import { ReportableReview } from './ReportableReview';

interface MemberReviewsScreenProps {
  userId: string;
}

export const MemberReviewsScreen = ({ userId }: MemberReviewsScreenProps) => {
  const { t } = useTranslation();
  const { data: member } = useMemberProfile(userId);
  const query = useMemberReviews(userId);
  return (
    <ListScreen
      kind="detail"
      title={t('profile.reviews.title')}
      eyebrow={member?.display_name}
      fallbackHref={`/members/${userId}`}
      query={query}
      header={<RatingSummary userId={userId} />}
      // The key stops a recycled row from carrying an open report over to another review.
      renderItem={({ item }) => <ReportableReview key={item.id} review={item} />}
      empty={{
        icon: 'star-outline',
        title: t('profile.reviews.emptyTitle'),
        message: t('profile.reviews.emptyMessage'),
      }}
    />
  );
};
