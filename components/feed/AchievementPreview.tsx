import { postRoutes, type AchievementClaim } from '@hourkin/domain/api/posts';
import { InkCard } from '@/components/brand/InkCard';
import { Callout } from '@/components/ui/Callout';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { useQuery } from '@/hooks/useQuery';
import { AchievementSummary } from './AchievementSummary';

interface AchievementPreviewProps {
  claim: AchievementClaim;
}

/** Shows the card that the post will have, or why the server would reject `claim`. */
export const AchievementPreview = ({ claim }: AchievementPreviewProps) => {
  const { id } = useCurrentCommunity();
  const { data, errorMessage, isOffline } = useQuery(postRoutes.previewAchievement, {
    params: { id },
    query: claim,
  });

  if (data) {
    return (
      <InkCard>
        <AchievementSummary achievement={data} />
      </InkCard>
    );
  }
  if (errorMessage === null) return <SkeletonCards count={1} />;
  return <Callout tone={isOffline ? 'neutral' : 'danger'} message={errorMessage} />;
};
