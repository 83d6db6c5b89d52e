import { eventRoutes } from '@hourkin/domain/api/events';
import { getEventCalendarEntry } from '@hourkin/domain/events';
import { handleIcs } from '../calendar/routes';
import { handleCommand, handleJson, type RouteHandler } from '../http/handlers';
import { deleteDonation, listDonations, recordDonation } from './donations';
import { declineProposal, proposeEvent, publishProposal, withdrawProposal } from './proposals';
import { getEvent, listEvents } from './queries';
import { listRsvps, setRsvp } from './rsvps';
import { cancelEvent, createEvent, updateEvent } from './service';

export const eventHandlers: RouteHandler[] = [
  handleJson(eventRoutes.listEvents, (context, { query }) => listEvents(context, query)),
  handleJson(eventRoutes.getEvent, (context, { params }) => getEvent(context, params.id)),
  handleJson(eventRoutes.listRsvps, (context, { params, query }) =>
    listRsvps(context, params.id, query),
  ),
  handleJson(eventRoutes.listDonations, (context, { params, query }) =>
    listDonations(context, params.id, query),
  ),
  handleIcs(eventRoutes.getEventIcs, async (context, eventId) =>
    getEventCalendarEntry(await getEvent(context, eventId)),
  ),
  handleCommand(eventRoutes.createEvent, {
    execute: (context, { body }) => createEvent(context, body),
    load: getEvent,
  }),
  handleCommand(eventRoutes.updateEvent, {
    execute: (context, { params, body }) => updateEvent(context, params.id, body),
    load: getEvent,
  }),
  handleCommand(eventRoutes.cancelEvent, {
    execute: (context, { params }) => cancelEvent(context, params.id),
    load: getEvent,
  }),
  handleCommand(eventRoutes.proposeEvent, {
    execute: (context, { body }) => proposeEvent(context, body),
    load: getEvent,
  }),
  handleCommand(eventRoutes.publishProposal, {
    execute: (context, { params }) => publishProposal(context, params.id),
    load: getEvent,
  }),
  handleCommand(eventRoutes.declineProposal, {
    execute: (context, { params, body }) => declineProposal(context, params.id, body.note),
    load: getEvent,
  }),
  handleCommand(eventRoutes.withdrawProposal, {
    execute: (context, { params }) => withdrawProposal(context, params.id),
    load: getEvent,
  }),
  handleCommand(eventRoutes.setRsvp, {
    execute: (context, { params, body }) => setRsvp(context, params.id, body.answer),
    load: getEvent,
  }),
  handleCommand(eventRoutes.recordDonation, {
    execute: (context, { params, body }) => recordDonation(context, params.id, body),
    load: getEvent,
  }),
  handleCommand(eventRoutes.deleteDonation, {
    execute: (context, { params }) => deleteDonation(context, params.id, params.donation_id),
    load: getEvent,
  }),
];
