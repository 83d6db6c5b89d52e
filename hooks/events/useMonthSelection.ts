import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';

/** The month that a calendar shows, and the `YYYY-MM-DD` day that is selected in it, if any. */
export const useMonthSelection = () => {
  const [month, setMonth] = useState(() => startOfMonth(new Date()));
  const [selectedDay, setSelectedDay] = useState<string | null>(null);

  return {
    month,
    selectedDay,
    range: { from: month.toISOString(), to: addMonths(month, 1).toISOString() },
    selectDay: setSelectedDay,
    showMonth: (date: Date) => {
      setMonth(startOfMonth(date));
      setSelectedDay(null);
    },
  };
};

export type MonthSelection = ReturnType<typeof useMonthSelection>;
