import type { CalendarEntry } from '@hourkin/domain/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns/subDays';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import type { DeviceEventReference } from '@/lib/device/calendar';

/** A record outlives its entry's end, because a past event can still be rescheduled. */
const RETENTION_DAYS = 365;

const CalendarStateSchema = v.object({
  records: v.record(
    v.string(),
    v.object({
      contentHash: v.number(),
      end: v.string(),
      /** Null when the entry was only exported as a file. */
      deviceEvent: v.nullable(v.object({ id: v.string(), startTime: v.number() })),
    }),
  ),
});

/** What was added to this device's calendar, by entry id. Like that calendar, it survives sign-out. */
export const useCalendarStore = create<v.InferOutput<typeof CalendarStateSchema>>()(
  persist(() => ({ records: {} }), {
    name: STORAGE_KEYS.calendar,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState, currentState) =>
      v.is(CalendarStateSchema, storedState) ? storedState : currentState,
  }),
);

/** A hash, so that no community text stays in storage after sign-out. */
export const hashEntryContent = (entry: CalendarEntry): number => {
  const { title, description, location, start, end, isCancelled } = entry;
  const content = JSON.stringify([title, description, location, start, end, isCancelled]);
  let hash = 0;
  for (const character of content)
    hash = (Math.imul(hash, 31) + (character.codePointAt(0) ?? 0)) | 0;
  return hash;
};

export const recordCalendarEntry = (
  entry: CalendarEntry,
  deviceEvent: DeviceEventReference | null,
): void => {
  const cutoff = subDays(new Date(), RETENTION_DAYS);
  const recentRecords = Object.entries(useCalendarStore.getState().records).filter(
    ([, record]) => new Date(record.end) > cutoff,
  );
  const record = { contentHash: hashEntryContent(entry), end: entry.end, deviceEvent };
  useCalendarStore.setState({
    records: { ...Object.fromEntries(recentRecords), [entry.id]: record },
  });
};
