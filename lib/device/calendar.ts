import type { CalendarEntry } from '@hourkin/domain/calendar';
import { isCalendarDate } from '@hourkin/domain/dates';
import { subSeconds } from 'date-fns/subSeconds';
// The package's default, object-oriented API throws in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { parseDate } from '@/lib/format/dateValues';

/** Identifies an event that this app wrote to the device's calendar. */
export interface DeviceEventReference {
  id: string;
  startTime: number;
}

export type CalendarSyncResult =
  | { outcome: 'added' | 'updated' | 'unchanged'; deviceEvent: DeviceEventReference }
  | { outcome: 'removed'; deviceEvent: null }
  | { outcome: 'denied' | 'noCalendar' | 'unsupported' };

interface PreviousSync {
  deviceEvent: DeviceEventReference | null;
  hasChanged: boolean;
}

const NotFoundErrorSchema = v.object({
  code: v.picklist(['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND', 'ERR_DEFAULT_CALENDAR_NOT_FOUND']),
});

const ignoreNotFound = (error: unknown): undefined => {
  if (!v.is(NotFoundErrorSchema, error)) throw error;
};

/** Android has no default calendar, so the primary one is preferred, then a visible one. */
const findWritableCalendar = async (): Promise<Calendar.Calendar | undefined> => {
  if (Platform.OS === 'ios') {
    const defaultCalendar = await Calendar.getDefaultCalendarAsync().catch(ignoreNotFound);
    if (defaultCalendar?.allowsModifications) return defaultCalendar;
  }
  // Without the entity type, iOS also requires the reminders permission.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  return (
    writableCalendars.find((calendar) => calendar.isPrimary && calendar.isVisible) ??
    writableCalendars.find((calendar) => calendar.isVisible) ??
    writableCalendars[0]
  );
};

/** An all-day event is in UTC on Android, and in local time with an inclusive end on iOS. */
const buildPeriod = ({ start, end }: CalendarEntry) => {
  const period = { startDate: new Date(start), endDate: new Date(end) };
  if (!isCalendarDate(start)) return { ...period, allDay: false };
  if (Platform.OS === 'android') {
    return { ...period, allDay: true, timeZone: 'UTC', endTimeZone: 'UTC' };
  }
  return { startDate: parseDate(start), endDate: subSeconds(parseDate(end), 1), allDay: true };
};

const findDeviceEvent = async (entry: CalendarEntry, { id, startTime }: DeviceEventReference) => {
  const event = await Calendar.getEventAsync(id).catch(ignoreNotFound);
  if (!event) return undefined;
  // After a backup is restored on another device, `id` can belong to an unrelated event.
  const isSameEvent =
    event.title === entry.title || new Date(event.startDate).getTime() === startTime;
  return isSameEvent ? event : undefined;
};

/** Asks for permission, then adds, updates or removes the one device event that mirrors `entry`. */
export const syncDeviceCalendar = async (
  entry: CalendarEntry,
  { deviceEvent, hasChanged }: PreviousSync,
): Promise<CalendarSyncResult> => {
  const permission = await Calendar.requestCalendarPermissionsAsync();
  if (!permission.granted) return { outcome: 'denied' };

  const existingEvent = deviceEvent && (await findDeviceEvent(entry, deviceEvent));
  if (entry.isCancelled) {
    if (existingEvent) await Calendar.deleteEventAsync(existingEvent.id);
    return { outcome: 'removed', deviceEvent: null };
  }

  const details = {
    ...buildPeriod(entry),
    title: entry.title,
    notes: entry.description,
    location: entry.location ?? '',
  };
  const startTime = details.startDate.getTime();

  if (existingEvent) {
    const { id, alarms } = existingEvent;
    // An update deletes the alarms that it does not list, including those that the user set.
    if (hasChanged) await Calendar.updateEventAsync(id, { ...details, alarms });
    return { outcome: hasChanged ? 'updated' : 'unchanged', deviceEvent: { id, startTime } };
  }

  const calendar = await findWritableCalendar();
  if (!calendar) return { outcome: 'noCalendar' };
  const id = await Calendar.createEventAsync(calendar.id, details);
  return { outcome: 'added', deviceEvent: { id, startTime } };
};
