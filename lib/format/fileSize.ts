import { getFormatLocale, i18n } from '@/lib/i18n';

const UNIT_RATIO = 1024;

/** `412 KB` or `4.2 MB`. It rounds up, so a file over a limit never shows as equal to it. */
export const formatFileSize = (bytes: number): string => {
  const locale = getFormatLocale();
  const kilobytes = Math.ceil(bytes / UNIT_RATIO);
  if (kilobytes < UNIT_RATIO) {
    return i18n.t('form.format.kilobytes', { size: kilobytes.toLocaleString(locale) });
  }
  const megabytes = Math.ceil((kilobytes / UNIT_RATIO) * 10) / 10;
  return i18n.t('form.format.megabytes', { size: megabytes.toLocaleString(locale) });
};
