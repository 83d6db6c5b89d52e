import type { HelpRequest } from '@hourkin/domain/api/requests';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import type { IconName } from '@/constants/icons';
import { useCurrentUser } from '@/contexts/AccountContext';
import { useWaitingRequests, type WaitingReason } from '@/hooks/requests/useWaitingRequests';
import { getCounterpartName } from '@/lib/format/requests';

const REASON_ICONS: Record<WaitingReason, IconName> = {
  review: 'star-outline',
  answer: 'hand-right-outline',
  declined: 'people-outline',
  overdue: 'time-outline',
  expired: 'calendar-outline',
};

export const WaitingCallouts = () => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const groups = useWaitingRequests();

  const getMessage = (reason: WaitingReason, request: HelpRequest, count: number) => {
    if (count > 1) return t('requests.waiting.startWith', { title: request.title });
    if (reason !== 'review') return request.title;
    const name = getCounterpartName(request, user.id);
    return request.requester_id === user.id
      ? t('requests.waiting.theirHours', { name })
      : t('requests.waiting.yourHours', { name });
  };

  return groups.map(({ reason, oldestRequest, count }) => (
    <Callout
      key={reason}
      icon={REASON_ICONS[reason]}
      href={`/requests/${oldestRequest.id}`}
      title={t(`requests.waiting.${reason}`, {
        count,
        name: getCounterpartName(oldestRequest, user.id),
      })}
      message={getMessage(reason, oldestRequest, count)}
    />
  ));
};
