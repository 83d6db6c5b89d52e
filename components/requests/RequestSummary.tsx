import type { HelpRequest } from '@hourkin/domain/api/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/AccountContext';
import { formatShortHoursWithUnit } from '@/lib/format/hours';
import { formatDueDate, getCounterpartName } from '@/lib/format/requests';

interface RequestSummaryProps {
  request: HelpRequest;
}

/** What is asked for. It points out an edit that arrives after the request was first shown. */
export const RequestSummary = ({ request }: RequestSummaryProps) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [initialEditedAt] = useState(request.edited_at);
  const name = getCounterpartName(request, user.id);
  const hours = formatShortHoursWithUnit(request.est_minutes);

  return (
    <>
      {request.edited_at !== initialEditedAt && request.requester_id !== user.id && (
        <Callout
          title={t('requests.detail.editedTitle', { name })}
          message={t('requests.detail.edited')}
        />
      )}
      <Row isWrapping>
        <Chip icon="time-outline" label={t('requests.detail.estimate', { hours })} />
        <Chip icon="calendar-outline" label={formatDueDate(request.due_at)} />
        {request.place ? <Chip icon="location-outline" label={request.place} /> : null}
      </Row>
      {request.description ? <Text selectable>{request.description}</Text> : null}
      {request.addressee && (
        <IconLabel
          variant="caption"
          icon="lock-closed-outline"
          label={t('requests.detail.addressed', { name })}
        />
      )}
    </>
  );
};
