import type { CalendarSyncResult } from './calendar';

/** Browsers have no calendar API, so the caller downloads the .ics file. */
export const syncDeviceCalendar = (): Promise<CalendarSyncResult> =>
  Promise.resolve({ outcome: 'unsupported' });
