import type { CommunityEvent } from '@hourkin/domain/api/events';
import { hasEnded, isPublicStatus } from '@hourkin/domain/events';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DateBlock } from '@/components/ui/DateBlock';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateBlock, formatDateTime, formatLongDate, formatTime } from '@/lib/format/dates';
import { EventCalendarButton } from './EventCalendarButton';

interface EventScheduleCardProps {
  event: CommunityEvent;
}

export const EventScheduleCard = ({ event }: EventScheduleCardProps) => {
  const { t } = useTranslation();
  const { starts_at: start, ends_at: end, location } = event;
  const timeRange = t('form.format.range', {
    start: formatTime(start),
    end: isSameDay(start, end) ? formatTime(end) : formatDateTime(end),
  });

  return (
    <Card>
      <Row gap="md" isWrapping>
        <Row gap="md" style={styles.schedule}>
          <DateBlock {...formatDateBlock(start)} />
          <Stack gap="xs" flex={1}>
            <Text variant="bodyStrong">{formatLongDate(start)}</Text>
            <IconLabel icon="time-outline" label={timeRange} />
            {location ? <IconLabel icon="location-outline" label={location} /> : null}
          </Stack>
        </Row>
        {isPublicStatus(event.status) && !hasEnded(event) && (
          <EventCalendarButton event={event} style={styles.button} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The button keeps its own width beside the schedule, and fills the line once it wraps.
  schedule: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
  button: { flexGrow: 1 },
});
