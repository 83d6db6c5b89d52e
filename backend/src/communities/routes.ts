import { communityRoutes } from '@hourkin/domain/api/communities';
import { handleCommand, handleHttp, handleJson, type RouteHandler } from '../http/handlers';
import { renderInvitationPdf } from './invitationPdf';
import { getCommunity, getInvitation, listCommunities } from './queries';
import { createCommunity, joinCommunity, regenerateJoinCode, updateCommunity } from './service';

export const communityHandlers: RouteHandler[] = [
  handleJson(communityRoutes.listCommunities, (context, { query }) =>
    listCommunities(context, query),
  ),
  handleJson(communityRoutes.getCommunity, (context) => getCommunity(context, context.communityId)),
  handleJson(communityRoutes.getInvitation, (context, { query }) =>
    getInvitation(context, query.code),
  ),
  handleHttp(communityRoutes.getInvitationPdf, async (context, _input, { response }) => {
    const pdf = await renderInvitationPdf(context);
    response.attachment('invitation.pdf').send(pdf);
  }),
  handleCommand(communityRoutes.createCommunity, {
    execute: (context, { body }) => createCommunity(context, body),
    load: getCommunity,
  }),
  handleCommand(communityRoutes.joinCommunity, {
    execute: (context, { body }) => joinCommunity(context, body.code),
    load: getCommunity,
  }),
  handleCommand(communityRoutes.updateCommunity, {
    execute: (context, { body }) => updateCommunity(context, body),
    load: getCommunity,
  }),
  handleCommand(communityRoutes.regenerateJoinCode, {
    execute: regenerateJoinCode,
    load: getCommunity,
  }),
];
