import { memberRoutes } from '@hourkin/domain/api/members';
import { handleJson, type RouteHandler } from '../http/handlers';
import { getMemberProfile, listMembers } from './queries';
import { listMemberReviews } from './reviews';

export const memberHandlers: RouteHandler[] = [
  handleJson(memberRoutes.listMembers, (context, { query }) => listMembers(context, query)),
  handleJson(memberRoutes.getMember, (context, { params }) =>
    getMemberProfile(context, params.user_id),
  ),
  handleJson(memberRoutes.listMemberReviews, (context, { params, query }) =>
    listMemberReviews(context, params.user_id, query),
  ),
];
