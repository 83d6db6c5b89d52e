import type { MemberProfile } from './api/members';

export type MemberAction =
  'promote' | 'demote' | 'stepDown' | 'transfer' | 'remove' | 'bar' | 'restore';

type ManagedMember = Pick<MemberProfile, 'id' | 'role' | 'status' | 'has_left' | 'is_owner'>;

/** What the admin `viewer` can do to `member`. `bar` stops a member who left from rejoining. */
export const listMemberActions = (
  member: ManagedMember,
  viewer: { id: string; isOwner: boolean },
): MemberAction[] => {
  if (member.status === 'removed') return [member.has_left ? 'bar' : 'restore'];
  if (member.id === viewer.id) return ['stepDown'];
  if (member.is_owner) return [];

  const roleAction = member.role === 'admin' ? 'demote' : 'promote';
  return viewer.isOwner ? [roleAction, 'transfer', 'remove'] : [roleAction, 'remove'];
};
