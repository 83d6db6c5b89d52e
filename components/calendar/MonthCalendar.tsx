import type { CommunityEvent } from '@hourkin/domain/api/events';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isThisMonth } from 'date-fns/isThisMonth';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { MonthSelection } from '@/hooks/events/useMonthSelection';
import { filterEventsByDay } from '@/lib/eventDays';
import { formatLongDate, formatMonthYear } from '@/lib/format/dates';
import { toDateString } from '@/lib/format/dateValues';

interface MonthCalendarProps {
  selection: MonthSelection;
  events: readonly CommunityEvent[];
}

const MAX_DOT_COUNT = 3;
const FIVE_WEEK_GRID_HEIGHT = 262;

const MonthGrid = lazy(async () => ({ default: (await import('./MonthGrid')).MonthGrid }));

export const MonthCalendar = ({ selection, events }: MonthCalendarProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { month, selectedDay, selectDay, showMonth } = selection;
  const scheduledEvents = events.filter((event) => event.status === 'published');

  const buildMarking = (day: string) => {
    const dayEvents = filterEventsByDay(scheduledEvents, day);
    return {
      selected: day === selectedDay,
      dots: dayEvents.slice(0, MAX_DOT_COUNT).map(({ id }) => ({ key: id, color: colors.accent })),
      accessibilityLabel: t('calendar.month.day', {
        date: formatLongDate(day),
        count: dayEvents.length,
      }),
    };
  };
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(toDateString);

  return (
    <Card>
      <Row gap="none" style={styles.header}>
        <Text variant="headline" headingLevel={2} aria-live="polite" style={styles.title}>
          {formatMonthYear(month)}
        </Text>
        {!isThisMonth(month) && (
          <IconButton
            icon="today-outline"
            label={t('calendar.month.current')}
            onPress={() => showMonth(new Date())}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t('calendar.month.previous')}
          onPress={() => showMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('calendar.month.next')}
          onPress={() => showMonth(addMonths(month, 1))}
        />
      </Row>
      <Suspense fallback={<Skeleton height={FIVE_WEEK_GRID_HEIGHT} radius={radii.button} />}>
        <MonthGrid
          current={toDateString(month)}
          markedDates={Object.fromEntries(days.map((day) => [day, buildMarking(day)]))}
          onDayPress={({ dateString }) => selectDay(dateString === selectedDay ? null : dateString)}
        />
      </Suspense>
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginEnd: -spacing.sm },
  title: { flex: 1 },
});
