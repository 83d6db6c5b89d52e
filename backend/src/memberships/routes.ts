import { membershipRoutes } from '@hourkin/domain/api/memberships';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { getMemberProfile } from '../members/queries';
import { leaveCommunity } from './exit';
import { getExitPreview } from './exitPreview';
import { transferOwnership } from './ownership';
import { updateMember } from './service';

export const membershipHandlers: RouteHandler[] = [
  handleCommand(membershipRoutes.updateMember, {
    execute: (context, { params, body }) => updateMember(context, params.user_id, body),
    locksOwnMembership: ({ userId }, { params }) => params.user_id === userId,
    load: getMemberProfile,
  }),
  handleCommand(membershipRoutes.transferOwnership, {
    execute: (context, { params }) => transferOwnership(context, params.user_id),
    locksOwnMembership: () => true,
    load: getMemberProfile,
  }),
  handleJson(membershipRoutes.getExitPreview, (context, { params }) =>
    getExitPreview(context, params.user_id),
  ),
  handleCommand(membershipRoutes.leaveCommunity, {
    execute: leaveCommunity,
    locksOwnMembership: () => true,
  }),
];
