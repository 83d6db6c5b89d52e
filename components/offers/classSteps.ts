import type { Offer } from '@hourkin/domain/api/offers';
import { getAttendeeIds, type ClassViewer } from '@hourkin/domain/classRules';
import type { ProgressStep } from '@/components/ui/ProgressSteps';
import { formatRelativeDateTime } from '@/lib/format/dates';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getFirstName } from '@/lib/format/names';
import { i18n } from '@/lib/i18n';

type StepBuilder = (offer: Offer, viewer: ClassViewer) => ProgressStep;

const getStepsKey = ({ role }: ClassViewer) =>
  `offers.steps.${role === 'teacher' ? 'teacher' : 'participant'}` as const;

const buildAttendanceStep: StepBuilder = (offer, viewer) => {
  const key = getStepsKey(viewer);
  const name = getFirstName(offer.teacher.display_name);
  if (offer.held_at) {
    return {
      state: 'done',
      title: i18n.t('offers.steps.came', { count: getAttendeeIds(offer).length }),
      caption: formatRelativeDateTime(offer.starts_at),
    };
  }
  return {
    state: 'current',
    title: i18n.t(`${key}.attendance`, { name }),
    caption: i18n.t('offers.steps.noShowsPayNothing'),
  };
};

const buildReviewStep: StepBuilder = (offer, viewer) => {
  const key = getStepsKey(viewer);
  const title = i18n.t(`${key}.review`);
  if (!offer.held_at) return { state: 'upcoming', title };

  const name = getFirstName(offer.teacher.display_name);
  if (!offer.settled_at)
    return { state: 'current', title, caption: i18n.t(`${key}.reviewDue`, { name }) };
  if (viewer.isAllowed('review')) {
    return { state: 'current', title, caption: i18n.t('offers.steps.lateReview', { name }) };
  }
  return { state: 'done', title: i18n.t(`${key}.reviewed`) };
};

const buildLedgerStep: StepBuilder = (offer, viewer) => {
  const key = getStepsKey(viewer);
  if (offer.settled_at) {
    return {
      state: 'done',
      title: i18n.t(`${key}.settled`, {
        hours: formatHoursWithUnit(Math.abs(offer.ledger_minutes)),
      }),
      caption: formatRelativeDateTime(offer.settled_at),
    };
  }
  return {
    state: 'upcoming',
    title: i18n.t('offers.steps.credit'),
    caption: i18n.t(`${key}.credit`, { hours: formatHoursWithUnit(offer.minutes) }),
  };
};

/** The steps from the start of a class to its credit, for its teacher or a participant. */
export const listClassSteps = (offer: Offer, viewer: ClassViewer): ProgressStep[] =>
  [buildAttendanceStep, buildReviewStep, buildLedgerStep].map((buildStep) =>
    buildStep(offer, viewer),
  );
