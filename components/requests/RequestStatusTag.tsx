import type { HelpRequest } from '@hourkin/domain/api/requests';
import { isReviewDue } from '@hourkin/domain/requestParties';
import { isExpired } from '@hourkin/domain/requestSchedule';
import { getRequestRole } from '@hourkin/domain/requestTransitions';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/constants/colors';
import { useCurrentCommunity, useCurrentUser } from '@/contexts/AccountContext';
import { formatHoursWithUnit } from '@/lib/format/hours';
import { getCounterpartName } from '@/lib/format/requests';

interface RequestStatusTagProps {
  request: HelpRequest;
}

const TAG_TONES = {
  open: 'neutral',
  askedYou: 'accent',
  asked: 'brand',
  declined: 'accent',
  youDeclined: 'neutral',
  youAreHelping: 'brand',
  helping: 'brand',
  reviewDue: 'accent',
  awaitingReview: 'neutral',
  credited: 'success',
  cancelled: 'neutral',
} satisfies Record<string, Tone>;

const getTagName = (request: HelpRequest, userId: string): keyof typeof TAG_TONES => {
  const isRequester = request.requester_id === userId;
  switch (request.status) {
    case 'open':
      if (request.declined_at) return isRequester ? 'declined' : 'youDeclined';
      if (request.addressee_id) return isRequester ? 'asked' : 'askedYou';
      return 'open';
    case 'accepted':
      return isRequester ? 'helping' : 'youAreHelping';
    case 'completed':
      return isReviewDue(request, userId) ? 'reviewDue' : 'awaitingReview';
    case 'closed':
      return 'credited';
    case 'cancelled':
      return 'cancelled';
  }
};

/** Where a request stands for those involved. For others, whether they offer its skill. */
export const RequestStatusTag = ({ request }: RequestStatusTagProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const community = useCurrentCommunity();

  if (isExpired(request, community.time_zone)) {
    return <Tag tone="neutral" label={t('requests.tags.expired')} />;
  }
  if (getRequestRole(request, user.id) === 'member') {
    const isOfferedSkill = user.offered_skills.includes(request.category);
    return isOfferedSkill ? <Tag tone="accent" label={t('requests.tags.offeredSkill')} /> : null;
  }

  const tagName = getTagName(request, user.id);
  const label = t(`requests.tags.${tagName}`, {
    name: getCounterpartName(request, user.id),
    hours: formatHoursWithUnit(request.credited_minutes ?? 0),
  });
  return <Tag tone={TAG_TONES[tagName]} label={label} />;
};
