import type { IcsRoute, CalendarEntry } from '@hourkin/domain/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { saveRouteFile } from '@/lib/api/files';
import { syncDeviceCalendar } from '@/lib/device/calendar';
import { hashEntryContent, recordCalendarEntry, useCalendarStore } from '@/lib/stores/calendar';

type CalendarAction = 'add' | 'added' | 'update' | 'remove';
type FallbackReason = 'denied' | 'noCalendar' | 'failed';

/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const FILE_NAME_MAX_CODE_POINTS = 60;

const buildFileName = (title: string): string =>
  `${[...title.replace(/\s+/g, ' ')].slice(0, FILE_NAME_MAX_CODE_POINTS).join('')}.ics`;

/** Keeps `entry` in the device's calendar, and falls back to its .ics file where that fails. */
export const useCalendarSync = (entry: CalendarEntry, icsRoute: IcsRoute) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // The entry's id is stored because a list recycles the calling component for other entries.
  const [fallback, setFallback] = useState<{ entryId: string; reason: FallbackReason }>();
  const record = useCalendarStore((state) => state.records[entry.id]);
  const deviceEvent = record?.deviceEvent ?? null;
  const hasChanged = record !== undefined && record.contentHash !== hashEntryContent(entry);

  const getAction = (): CalendarAction | null => {
    if (entry.isCancelled && deviceEvent) return 'remove';
    if (hasChanged) return 'update';
    if (entry.isCancelled) return null;
    return deviceEvent ? 'added' : 'add';
  };

  const syncEntry = async (): Promise<void> => {
    const result = await syncDeviceCalendar(entry, { deviceEvent, hasChanged }).catch(
      () => ({ outcome: 'failed' }) as const,
    );
    if ('deviceEvent' in result) {
      recordCalendarEntry(entry, result.deviceEvent);
      setFallback(undefined);
      showToast({ message: t(`calendar.outcomes.${result.outcome}`), tone: 'success' });
      return;
    }

    if (result.outcome !== 'unsupported')
      setFallback({ entryId: entry.id, reason: result.outcome });
    await saveRouteFile(icsRoute, { params: { id: entry.id } }, buildFileName(entry.title));
    // A file does not update an event that was written directly, so that record stays outdated.
    if (!deviceEvent) recordCalendarEntry(entry, null);
    if (result.outcome === 'unsupported')
      showToast({ message: t('calendar.outcomes.downloaded'), tone: 'success' });
  };

  return {
    action: getAction(),
    fallbackReason: fallback?.entryId === entry.id ? fallback.reason : undefined,
    syncEntry,
  };
};
