import { offerRoutes, offerThreadRoutes } from '@hourkin/domain/api/offers';
import { getClassCalendarEntry } from '@hourkin/domain/classCalendar';
import { handleIcs } from '../calendar/routes';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { createThreadHandlers } from '../messages/routes';
import { cancelOffer, createOffer, updateOffer } from './editing';
import { getOffer, listOffers } from './queries';
import { joinOffer, leaveOffer } from './seats';
import { holdOffer, reviewOffer } from './settlement';
import { resolveOfferThread } from './thread';

export const offerHandlers: RouteHandler[] = [
  handleJson(offerRoutes.listOffers, (context, { query }) => listOffers(context, query)),
  handleJson(offerRoutes.getOffer, (context, { params }) => getOffer(context, params.id)),
  handleIcs(offerRoutes.getOfferIcs, async (context, offerId) =>
    getClassCalendarEntry(await getOffer(context, offerId)),
  ),
  handleCommand(offerRoutes.createOffer, {
    execute: (context, { body }) => createOffer(context, body),
    load: getOffer,
  }),
  handleCommand(offerRoutes.updateOffer, {
    execute: (context, { params, body }) => updateOffer(context, params.id, body),
    load: getOffer,
  }),
  handleCommand(offerRoutes.cancelOffer, {
    execute: (context, { params }) => cancelOffer(context, params.id),
    load: getOffer,
  }),
  handleCommand(offerRoutes.joinOffer, {
    execute: (context, { params, query }) => joinOffer(context, params.id, query.max_minutes),
    load: getOffer,
  }),
  handleCommand(offerRoutes.leaveOffer, {
    execute: (context, { params }) => leaveOffer(context, params.id),
    load: getOffer,
  }),
  handleCommand(offerRoutes.holdOffer, {
    execute: (context, { params, body }) => holdOffer(context, params.id, body.attendee_ids),
    load: getOffer,
  }),
  handleCommand(offerRoutes.reviewOffer, {
    execute: (context, { params, body }) => reviewOffer(context, params.id, body),
    load: getOffer,
  }),
  ...createThreadHandlers(offerThreadRoutes, resolveOfferThread),
];
