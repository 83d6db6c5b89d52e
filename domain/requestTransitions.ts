export const REQUEST_STATUSES = ['open', 'accepted', 'completed', 'closed', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** `addressee` is the one member who was asked, until they accept. `member` is anyone else. */
type RequestRole = 'requester' | 'volunteer' | 'addressee' | 'member';

/** The fields that the rules read. A database row and an API resource both provide them. */
interface RequestState {
  status: RequestStatus;
  requester_id: string;
  volunteer_id: string | null;
  addressee_id: string | null;
  started_at: Date | string | null;
  declined_at: Date | string | null;
  requester_has_reviewed: boolean;
}

type BlockingField = 'started_at' | 'declined_at' | 'requester_has_reviewed';

interface RequestTransition {
  roles: readonly RequestRole[];
  from: readonly RequestStatus[];
  /** Omitted when the action keeps the status. */
  to?: RequestStatus;
  /** The action is refused unless this field is set. */
  requires?: 'addressee_id';
  /** The action is refused once this field is set. */
  blockedBy?: BlockingField;
}

const TRANSITIONS = {
  edit: { roles: ['requester'], from: ['open'] },
  reschedule: { roles: ['requester'], from: ['open', 'accepted'] },
  publish: { roles: ['requester'], from: ['open'], requires: 'addressee_id' },
  decline: { roles: ['addressee'], from: ['open'], blockedBy: 'declined_at' },
  // An open request has no volunteer. The role is listed so that a repeat is a status conflict.
  accept: { roles: ['member', 'addressee', 'volunteer'], from: ['open'], to: 'accepted' },
  start: { roles: ['volunteer'], from: ['accepted'], blockedBy: 'started_at' },
  unassign: { roles: ['requester'], from: ['accepted'], to: 'open', blockedBy: 'started_at' },
  withdraw: { roles: ['volunteer'], from: ['accepted'], to: 'open' },
  cancel: { roles: ['requester'], from: ['open', 'accepted'], to: 'cancelled' },
  complete: { roles: ['volunteer'], from: ['accepted'], to: 'completed' },
  correctHours: { roles: ['volunteer'], from: ['completed'], blockedBy: 'requester_has_reviewed' },
  review: { roles: ['requester', 'volunteer'], from: ['completed'] },
  // The second review performs this transition in its own transaction.
  close: { roles: ['requester', 'volunteer'], from: ['completed'], to: 'closed' },
} satisfies Record<string, RequestTransition>;

export type RequestAction = keyof typeof TRANSITIONS;

/** The rule that an action breaks: the caller's role, the status, or the named field. */
export type RequestRefusal = 'role' | 'status' | 'addressee_id' | BlockingField;

export const getRequestRole = (request: RequestState, userId: string): RequestRole => {
  if (userId === request.requester_id) return 'requester';
  if (userId === request.volunteer_id) return 'volunteer';
  return userId === request.addressee_id ? 'addressee' : 'member';
};

/** Returns null when `userId` may perform `action` on a request that is visible to them. */
export const getRefusal = (
  request: RequestState,
  action: RequestAction,
  userId: string,
): RequestRefusal | null => {
  const { roles, from, requires, blockedBy }: RequestTransition = TRANSITIONS[action];
  if (!roles.includes(getRequestRole(request, userId))) return 'role';
  if (!from.includes(request.status)) return 'status';
  if (requires && !request[requires]) return requires;
  if (blockedBy && request[blockedBy]) return blockedBy;
  return null;
};

export const isActionAllowed = (
  request: RequestState,
  action: RequestAction,
  userId: string,
): boolean => getRefusal(request, action, userId) === null;

export const getNextStatus = (status: RequestStatus, action: RequestAction): RequestStatus => {
  const { to }: RequestTransition = TRANSITIONS[action];
  return to ?? status;
};
