/**
 * A reference model of requests and classes. It imports none of the product's rules.
 *
 * Members are indexes. `payments` maps each receiver to the minutes that they pay `giver`, and is
 * empty until the exchange is credited.
 */

export const ADMIN_INDEX = 0;

export const createModelExchange = (options) => ({
  ...options,
  status: 'open',
  giver: options.type === 'class' ? options.owner : null,
  participants: new Set(),
  attendees: [],
  reviewers: new Set(),
  payments: new Map(),
});

const listRefundedMembers = (exchange, minutes) =>
  [...exchange.payments.keys()].filter((member) => exchange.payments.get(member) > minutes);

const CORRECTION_RULE = {
  isAllowed: (exchange, { actor, minutes }) => {
    const refundedMembers = listRefundedMembers(exchange, minutes);
    return actor === ADMIN_INDEX && refundedMembers.length > 0 && !refundedMembers.includes(actor);
  },
  apply: (exchange, { minutes }) => {
    for (const member of listRefundedMembers(exchange, minutes))
      exchange.payments.set(member, minutes);
  },
};

const reopenRequest = (request) =>
  Object.assign(request, { status: 'open', giver: null, isWorkStarted: false });

const REQUEST_RULES = {
  accept: {
    isAllowed: (request, { actor }) => request.status === 'open' && actor !== request.owner,
    apply: (request, { actor }) => Object.assign(request, { status: 'accepted', giver: actor }),
  },
  start: {
    isAllowed: (request, { actor }) =>
      request.status === 'accepted' && actor === request.giver && !request.isWorkStarted,
    apply: (request) => Object.assign(request, { isWorkStarted: true }),
  },
  unassign: {
    isAllowed: (request, { actor }) =>
      request.status === 'accepted' && actor === request.owner && !request.isWorkStarted,
    apply: reopenRequest,
  },
  withdraw: {
    isAllowed: (request, { actor }) => request.status === 'accepted' && actor === request.giver,
    apply: reopenRequest,
  },
  cancel: {
    isAllowed: (request, { actor }) =>
      ['open', 'accepted'].includes(request.status) && actor === request.owner,
    apply: (request) => Object.assign(request, { status: 'cancelled' }),
  },
  complete: {
    isAllowed: (request, { actor, minutes }) =>
      ['accepted', 'completed'].includes(request.status) &&
      actor === request.giver &&
      !request.reviewers.has(request.owner) &&
      minutes > 0,
    apply: (request, { minutes }) =>
      Object.assign(request, { status: 'completed', actualMinutes: minutes }),
  },
  review: {
    isAllowed: (request, { actor, minutes }) =>
      request.status === 'completed' &&
      (actor === request.giver || (actor === request.owner && minutes <= request.actualMinutes)),
    apply: (request, { actor, minutes }) => {
      request.reviewers.add(actor);
      if (actor === request.owner) request.confirmedMinutes = minutes;
      if (request.reviewers.size < 2) return;
      request.status = 'closed';
      request.payments.set(request.owner, request.confirmedMinutes);
    },
  },
  correct: CORRECTION_RULE,
};

const isUnheld = (offer) => ['open', 'full'].includes(offer.status);

const updateSeatStatus = (offer) => {
  offer.status = offer.participants.size === offer.seats ? 'full' : 'open';
};

const CLASS_RULES = {
  join: {
    isAllowed: (offer, { actor }) =>
      offer.status === 'open' && actor !== offer.owner && !offer.participants.has(actor),
    apply: (offer, { actor }) => {
      offer.participants.add(actor);
      updateSeatStatus(offer);
    },
  },
  leave: {
    isAllowed: (offer, { actor }) =>
      isUnheld(offer) && !offer.hasStartPassed && offer.participants.has(actor),
    apply: (offer, { actor }) => {
      offer.participants.delete(actor);
      updateSeatStatus(offer);
    },
  },
  edit: {
    isAllowed: (offer, { actor, seats, minutes }) =>
      isUnheld(offer) &&
      actor === offer.owner &&
      seats >= offer.participants.size &&
      minutes > 0 &&
      (offer.participants.size === 0 || minutes <= offer.minutes),
    apply: (offer, { seats, minutes }) =>
      updateSeatStatus(Object.assign(offer, { seats, minutes })),
  },
  cancel: {
    isAllowed: (offer, { actor }) => isUnheld(offer) && actor === offer.owner,
    apply: (offer) => Object.assign(offer, { status: 'cancelled' }),
  },
  hold: {
    isAllowed: (offer, { actor, attendees }) =>
      offer.status !== 'cancelled' &&
      actor === offer.owner &&
      offer.hasStartPassed &&
      offer.reviewers.size === 0 &&
      attendees.length > 0 &&
      attendees.every((member) => offer.participants.has(member)),
    apply: (offer, { attendees }) => Object.assign(offer, { status: 'held', attendees }),
  },
  review: {
    isAllowed: (offer, { actor }) => offer.attendees.includes(actor) && !offer.reviewers.has(actor),
    apply: (offer, { actor }) => {
      offer.reviewers.add(actor);
      if (offer.reviewers.size > 1) return;
      for (const member of offer.attendees) offer.payments.set(member, offer.minutes);
    },
  },
  correct: CORRECTION_RULE,
};

export const MODEL_RULES = { request: REQUEST_RULES, class: CLASS_RULES };

/** Maps each member who has a ledger row for `exchange` to their net minutes. */
export const getModelLedger = ({ giver, payments }) => {
  const ledger = new Map();
  for (const [receiver, minutes] of payments) {
    // Unlike `-minutes`, this is never −0, which `toEqual` distinguishes from 0.
    ledger.set(receiver, 0 - minutes);
    ledger.set(giver, (ledger.get(giver) ?? 0) + minutes);
  }
  return ledger;
};
