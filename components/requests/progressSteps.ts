import type { MemberSummary } from '@hourkin/domain/api/common';
import type { HelpRequest } from '@hourkin/domain/api/requests';
import { findReviewBy, isReviewDue } from '@hourkin/domain/requestParties';
import { isExpired } from '@hourkin/domain/requestSchedule';
import type { ProgressStep } from '@/components/ui/ProgressSteps';
import { formatRelativeDateTime, formatShortDate } from '@/lib/format/dates';
import { toDateString } from '@/lib/format/dateValues';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';
import { getCounterpartName } from '@/lib/format/requests';
import { i18n } from '@/lib/i18n';

type StepBuilder = (request: HelpRequest, userId: string, timeZone: string) => ProgressStep;

const getName = (member: MemberSummary | null): string => getFirstName(member?.display_name ?? '');

const buildDoneStep = (title: string, time: string): ProgressStep => ({
  state: 'done',
  title,
  caption: formatRelativeDateTime(time),
});

const getOpenTurn = (request: HelpRequest, userId: string, timeZone: string) => {
  const isRequester = request.requester_id === userId;
  if (request.declined_at) return isRequester ? 'declined' : 'youDeclined';
  if (request.addressee_id) return isRequester ? 'awaitingAnswer' : 'yourAnswer';
  if (!isRequester) return 'needsVolunteer';
  return isExpired(request, timeZone) ? 'expired' : 'awaitingVolunteer';
};

const buildAskStep: StepBuilder = (request, userId) => {
  const key = request.requester_id === userId ? 'youAsked' : 'asked';
  const title = i18n.t(`requests.progress.${key}`, { name: getName(request.requester) });
  return buildDoneStep(title, request.created_at);
};

const buildAcceptStep: StepBuilder = (request, userId, timeZone) => {
  const name = getName(request.volunteer ?? request.addressee);
  if (request.accepted_at) {
    const key = request.volunteer_id === userId ? 'youAccepted' : 'accepted';
    return buildDoneStep(i18n.t(`requests.progress.${key}`, { name }), request.accepted_at);
  }
  const turn = getOpenTurn(request, userId, timeZone);
  return {
    state: 'current',
    title: i18n.t(`requests.progress.${turn}`, { name }),
    caption: i18n.t(`requests.progress.${turn}Hint`),
  };
};

const buildLoggedStep = (request: HelpRequest, userId: string, loggedAt: string): ProgressStep => {
  const key = request.volunteer_id === userId ? 'youLogged' : 'logged';
  const title = i18n.t(`requests.progress.${key}`, {
    name: getName(request.volunteer),
    hours: formatHoursWithUnit(request.actual_minutes ?? 0),
  });
  if (!request.worked_on || request.worked_on === toDateString(loggedAt)) {
    return buildDoneStep(title, loggedAt);
  }
  const day = formatShortDate(request.worked_on);
  return { state: 'done', title, caption: i18n.t('requests.progress.workedOn', { day }) };
};

const buildWorkStep: StepBuilder = (request, userId) => {
  if (request.completed_at) return buildLoggedStep(request, userId, request.completed_at);
  if (!request.volunteer) return { state: 'upcoming', title: i18n.t('requests.progress.work') };

  const name = getName(request.volunteer);
  const turn = request.volunteer_id === userId ? 'yourWork' : 'theirWork';
  const startedTitle = i18n.t(`requests.progress.${turn}Started`, { name });
  if (request.started_at && request.cancelled_at) {
    return buildDoneStep(startedTitle, request.started_at);
  }
  return {
    state: 'current',
    title: request.started_at ? startedTitle : i18n.t(`requests.progress.${turn}`, { name }),
    caption: i18n.t(`requests.progress.${turn}Hint`, { name }),
  };
};

const buildReviewStep: StepBuilder = (request, userId) => {
  if (request.closed_at) return { state: 'done', title: i18n.t('requests.progress.reviewsDone') };
  if (!request.completed_at) {
    return { state: 'upcoming', title: i18n.t('requests.progress.reviews') };
  }

  const hasOneReview = request.requester_has_reviewed || request.volunteer_has_reviewed;
  if (isReviewDue(request, userId)) {
    const key = hasOneReview ? 'otherReviewWritten' : 'otherReviewMissing';
    return {
      state: 'current',
      title: i18n.t('requests.progress.yourReview'),
      caption: i18n.t(`requests.progress.${key}`, { name: getCounterpartName(request, userId) }),
    };
  }

  const name = getName(request.requester_has_reviewed ? request.volunteer : request.requester);
  const key = hasOneReview ? 'awaitingReview' : 'awaitingReviews';
  return {
    state: 'current',
    title: i18n.t(`requests.progress.${key}`, { name }),
    caption: i18n.t('requests.progress.awaitingReviewHint'),
  };
};

const buildCreditStep: StepBuilder = (request, userId) => {
  if (!request.closed_at) {
    return {
      state: 'upcoming',
      title: i18n.t('requests.progress.credit'),
      caption: i18n.t('requests.progress.creditHint'),
    };
  }

  const creditedMinutes = request.credited_minutes ?? 0;
  const key = request.volunteer_id === userId ? 'creditedToYou' : 'credited';
  const title = i18n.t(`requests.progress.${key}`, {
    name: getName(request.volunteer),
    hours: formatHoursWithUnit(creditedMinutes),
  });
  const confirmedMinutes = findReviewBy(request, request.requester_id)?.confirmed_minutes ?? 0;
  if (confirmedMinutes <= creditedMinutes) return buildDoneStep(title, request.closed_at);

  const hours = formatHoursWithUnit(confirmedMinutes);
  return { state: 'done', title, caption: i18n.t('requests.progress.corrected', { hours }) };
};

/** The steps as `userId` sees them. An unfinished request has exactly one current step. */
export const listProgressSteps = (
  request: HelpRequest,
  userId: string,
  timeZone: string,
): ProgressStep[] => {
  const steps = [
    buildAskStep,
    buildAcceptStep,
    buildWorkStep,
    buildReviewStep,
    buildCreditStep,
  ].map((buildStep) => buildStep(request, userId, timeZone));
  if (!request.cancelled_at) return steps;

  const lastStep = buildDoneStep(i18n.t('requests.progress.cancelled'), request.cancelled_at);
  return [...steps.filter((step) => step.state === 'done'), { ...lastStep, state: 'cancelled' }];
};
