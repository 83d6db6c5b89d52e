import type { HelpRequest } from '@hourkin/domain/api/requests';
import { formatShortHours } from '@hourkin/domain/hours';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { HoursFigure } from '@/components/ui/HoursFigure';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { RowBody } from '@/components/ui/RowBody';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SKILL_ICONS } from '@/constants/icons';
import { formatDueDate } from '@/lib/format/requests';
import { getFormatLocale } from '@/lib/i18n';
import { RequestStatusTag } from './RequestStatusTag';

interface RequestCardProps {
  request: HelpRequest;
}

export const RequestCard = ({ request }: RequestCardProps) => {
  const { t } = useTranslation();
  const { category, place } = request;
  const date = formatDueDate(request.worked_on ?? request.due_at);

  return (
    <Card href={`/requests/${request.id}`}>
      <Stack gap="xs">
        <Row align="flex-start" gap="md" isWrapping>
          <RowBody gap="xs">
            <IconLabel
              variant="caption"
              icon={SKILL_ICONS[category]}
              label={t(`skills.${category}`)}
            />
            <Text variant="bodyStrong">{request.title}</Text>
          </RowBody>
          <HoursFigure
            color="brand"
            value={formatShortHours(request.est_minutes, getFormatLocale())}
          />
        </Row>
        <Text variant="secondary" color="muted">
          {place ? t('requests.dateAndPlace', { date, place }) : date}
        </Text>
      </Stack>
      <Row>
        <Avatar member={request.requester} size={28} />
        <Row flex={1} justify="space-between" isWrapping>
          <Text variant="secondary" numberOfLines={2}>
            {request.requester.display_name}
          </Text>
          <RequestStatusTag request={request} />
        </Row>
        <Chevron />
      </Row>
      {request.unread_message_count > 0 && (
        <Row gap="xs">
          <Icon name="chatbubble" size={14} color="accent" />
          <Text variant="captionStrong" color="accentText">
            {t('requests.unreadMessages', { count: request.unread_message_count })}
          </Text>
        </Row>
      )}
    </Card>
  );
};
