import { DateRangeSchema, type DateRange } from '@hourkin/domain/api/dateRange';
import { getCalendarDate } from '@hourkin/domain/dates';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { useCurrentCommunity } from '@/contexts/AccountContext';
import { getPresetRange, RANGE_PRESETS, type RangePreset } from '@/lib/dateRangePresets';
import { validateInput } from '@/lib/form/fieldErrors';

type RangeValues = Record<keyof DateRange, string | null>;

/** A period chosen by preset or by its two dates. Its last valid value is kept in the URL. */
export const useDateRange = () => {
  const router = useRouter();
  const { from = null, to = null } = useLocalSearchParams<Partial<DateRange>>();
  const community = useCurrentCommunity();
  const [today] = useState(() => getCalendarDate(new Date(), community.time_zone));
  const [chosenPreset, setChosenPreset] = useState<RangePreset>('lastTwelveMonths');
  const [values, setValues] = useState<RangeValues>(() =>
    v.is(DateRangeSchema, { from, to }) ? { from, to } : getPresetRange(chosenPreset, today),
  );
  const parsedRange = v.safeParse(DateRangeSchema, values);

  const changeValues = (nextValues: RangeValues) => {
    setValues(nextValues);
    if (v.is(DateRangeSchema, nextValues)) router.setParams(nextValues);
  };

  const matchesValues = (preset: RangePreset) => {
    const presetRange = getPresetRange(preset, today);
    return presetRange.from === values.from && presetRange.to === values.to;
  };

  return {
    values,
    errors: validateInput(DateRangeSchema, values),
    /** Null while `values` has an error. */
    range: parsedRange.success ? parsedRange.output : null,
    // In January two presets have the same dates, so the chosen one is tried first.
    preset: [chosenPreset, ...RANGE_PRESETS].find(matchesValues),
    changeValues,
    selectPreset: (preset: RangePreset) => {
      setChosenPreset(preset);
      changeValues(getPresetRange(preset, today));
    },
  };
};

export type DateRangeState = ReturnType<typeof useDateRange>;
