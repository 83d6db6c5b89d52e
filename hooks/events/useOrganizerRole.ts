import { canOrganize } from '@hourkin/domain/events';
import { useCommitteeList } from '@/hooks/committees/useCommitteeList';
import { useEventViewer } from './useEventViewer';

/**
 * The committee that a new event starts with, and whether the user may publish that event.
 * Without `committeeId`, a chair who is no admin starts with the committee that they chair.
 */
export const useOrganizerRole = (committeeId: string | undefined) => {
  const viewer = useEventViewer();
  const committees = useCommitteeList().data ?? [];
  const chairedCommittee =
    viewer.role === 'admin' ? null : committees.find(({ chair_id }) => chair_id === viewer.userId);
  const committee = committees.find(({ id }) => id === committeeId) ?? chairedCommittee ?? null;

  return { defaultCommitteeId: committee?.id ?? null, canPublish: canOrganize(viewer, committee) };
};
