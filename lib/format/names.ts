import { i18n } from '@/lib/i18n';

/** `Priya Nair` → `Priya`. The label of a deleted account is not a name and is returned whole. */
export const getFirstName = (displayName: string): string => {
  if (displayName === i18n.t('formerMember')) return displayName;
  return displayName.trim().split(/\s+/)[0] ?? displayName;
};
