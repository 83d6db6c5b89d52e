import { getFormatLocale, i18n } from '@/lib/i18n';

const UNIT_RATIO = 1024;

/** `412 KB` or `4.2 MB`. */
export const formatFileSize = (bytes: number): string => {
  const locale = getFormatLocale();
  const kilobytes = Math.ceil(bytes / UNIT_RATIO);
  if (kilobytes < UNIT_RATIO) {
    return i18n.t('form.format.kilobytes', { size: kilobytes.toLocaleString(locale) });
  }
  const size = (kilobytes / UNIT_RATIO).toLocaleString(locale, { maximumFractionDigits: 1 });
  return i18n.t('form.format.megabytes', { size });
};
