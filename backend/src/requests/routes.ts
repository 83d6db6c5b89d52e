import { requestRoutes, type RequestTransitionRoute } from '@hourkin/domain/api/requests';
import { getRequestCalendarEntry } from '@hourkin/domain/requestSchedule';
import { handleIcs } from '../calendar/routes';
import { requireFound } from '../errors';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import {
  acceptRequest,
  cancelRequest,
  declineRequest,
  startRequest,
  unassignRequest,
  withdrawRequest,
  type RequestCommand,
} from './assignment';
import { completeRequest } from './completion';
import { createRequest, publishRequest, updateRequest } from './editing';
import { getRequest, listRequests } from './queries';
import { submitRequestReview } from './reviewing';

const handleTransition = (route: RequestTransitionRoute, command: RequestCommand): RouteHandler =>
  handleCommand(route, {
    execute: (context, { params, query }) =>
      command(context, { id: params.id, expectedRevision: query.expected_revision }),
    load: getRequest,
  });

export const requestHandlers: RouteHandler[] = [
  handleJson(requestRoutes.listRequests, (context, { query }) => listRequests(context, query)),
  handleJson(requestRoutes.getRequest, (context, { params }) => getRequest(context, params.id)),
  handleIcs(requestRoutes.getRequestIcs, async (context, requestId) =>
    requireFound(getRequestCalendarEntry(await getRequest(context, requestId), context.userId)),
  ),
  handleCommand(requestRoutes.createRequest, {
    execute: (context, { body }) => createRequest(context, body),
    load: getRequest,
  }),
  handleCommand(requestRoutes.updateRequest, {
    execute: (context, { params, body }) => updateRequest(context, params.id, body),
    load: getRequest,
  }),
  handleTransition(requestRoutes.publishRequest, publishRequest),
  handleTransition(requestRoutes.declineRequest, declineRequest),
  handleTransition(requestRoutes.acceptRequest, acceptRequest),
  handleTransition(requestRoutes.startRequest, startRequest),
  handleTransition(requestRoutes.unassignRequest, unassignRequest),
  handleTransition(requestRoutes.withdrawRequest, withdrawRequest),
  handleTransition(requestRoutes.cancelRequest, cancelRequest),
  handleCommand(requestRoutes.completeRequest, {
    execute: (context, { params, query, body }) =>
      completeRequest(context, { id: params.id, expectedRevision: query.expected_revision }, body),
    load: getRequest,
  }),
  handleCommand(requestRoutes.reviewRequest, {
    execute: (context, { params, query, body }) =>
      submitRequestReview(context, params.id, context.userId, {
        ...body,
        expectedRevision: query.expected_revision,
      }),
    load: getRequest,
  }),
];
