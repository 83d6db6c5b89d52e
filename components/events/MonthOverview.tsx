import type { CommunityEvent } from '@hourkin/domain/api/events';
import { useTranslation } from 'react-i18next';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TileLabel } from '@/components/ui/TileLabel';
import type { MonthSelection } from '@/hooks/events/useMonthSelection';
import { formatLongDate } from '@/lib/format/dates';

interface MonthOverviewProps {
  selection: MonthSelection;
  events: readonly CommunityEvent[];
}

/** The month's calendar, and the heading of the selected day's events. */
export const MonthOverview = ({ selection, events }: MonthOverviewProps) => {
  const { t } = useTranslation();
  return (
    <>
      <MonthCalendar selection={selection} events={events} />
      {selection.selectedDay !== null && (
        <Row justify="space-between" isWrapping>
          <TileLabel label={formatLongDate(selection.selectedDay)} />
          <Button
            variant="ghost"
            isCompact
            label={t('events.month.showAll')}
            onPress={() => selection.selectDay(null)}
          />
        </Row>
      )}
    </>
  );
};
