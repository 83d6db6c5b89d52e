import type { Community } from '@hourkin/domain/api/communities';
import { Fragment, type ReactElement } from 'react';
import { QueryView } from '@/components/navigation/QueryView';
import { ShowMoreButton } from '@/components/navigation/ShowMoreButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCommunities } from '@/hooks/communities/useCommunities';

interface CommunityListProps {
  label?: string;
  renderRow: (community: Community) => ReactElement;
}

/** The user's communities as a group of rows. Renders nothing if there are none. */
export const CommunityList = ({ label, renderRow }: CommunityListProps) => {
  const query = useCommunities();
  return (
    <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
      {(communities) =>
        communities.length > 0 && (
          <RowGroup label={label}>
            {communities.map((community) => (
              <Fragment key={community.id}>{renderRow(community)}</Fragment>
            ))}
            {query.hasNextPage && <ShowMoreButton query={query} />}
          </RowGroup>
        )
      }
    </QueryView>
  );
};
