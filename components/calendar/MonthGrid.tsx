import { setDay } from 'date-fns/setDay';
import { getCalendars } from 'expo-localization';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTextScale } from '@/contexts/TextScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { formatWeekday } from '@/lib/format/dates';

type MonthGridProps = Pick<CalendarProps, 'current' | 'markedDates' | 'onDayPress'>;
type DayCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Seven columns cannot hold larger text. */
const MAX_FONT_SCALES = { phone: 1.3, tablet: 2, desktop: 2 };
// Calendar reads `theme` only when it mounts, so it must not depend on the colour scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

/** 0 is Sunday. expo-localization counts from 1, and some browsers do not report the day. */
const getFirstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;

const WeekdayHeader = () => {
  const layoutSize = useLayoutSize();
  return (
    <Row gap="none" aria-hidden style={styles.weekdays}>
      {WEEKDAY_OFFSETS.map((offset) => (
        <Text
          key={offset}
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES[layoutSize]}
          style={styles.weekday}
        >
          {formatWeekday(setDay(new Date(), getFirstWeekday() + offset))}
        </Text>
      ))}
    </Row>
  );
};

const DayCell = ({ date, state, marking, onPress }: DayCellProps) => {
  const { colors } = useTheme();
  const layoutSize = useLayoutSize();
  const cellSize = sizes.touchTarget * useTextScale().layoutScale;
  const isSelected = marking?.selected ?? false;
  const dots = marking?.dots ?? [];
  const hasEvents = dots.length > 0;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={marking?.accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        layoutSize !== 'phone' && { width: cellSize, minHeight: cellSize },
        hasEvents && { backgroundColor: colors.accentSoft },
        state === 'today' && { borderColor: colors.brand },
        isSelected && { backgroundColor: colors.brand },
      ]}
    >
      <Text
        variant={hasEvents || isSelected ? 'numberSmall' : 'secondary'}
        color={isSelected ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALES[layoutSize]}
      >
        {date?.day}
      </Text>
      <View style={styles.dots}>
        {dots.map(({ key, color }) => (
          <View
            key={key}
            style={[styles.dot, { backgroundColor: isSelected ? colors.onBrand : color }]}
          />
        ))}
      </View>
    </Touchable>
  );
};

/** Import it with `import()`: react-native-calendars is too large for a screen's first load. */
export const MonthGrid = (calendarProps: MonthGridProps) => (
  <Calendar
    // Calendar reads `current` only when it mounts.
    key={calendarProps.current}
    {...calendarProps}
    firstDay={getFirstWeekday()}
    hideExtraDays
    disableMonthChange
    customHeader={WeekdayHeader}
    dayComponent={DayCell}
    theme={CALENDAR_THEME}
    style={styles.calendar}
  />
);

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.md },
  weekdays: { paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
  dots: { position: 'absolute', bottom: spacing.xs, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
