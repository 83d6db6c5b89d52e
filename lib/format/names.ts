/** `Priya Nair` → `Priya`. A name without spaces is returned whole. */
export const getFirstName = (displayName: string): string =>
  displayName.trim().split(/\s+/)[0] ?? displayName;
