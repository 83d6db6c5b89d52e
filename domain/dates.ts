const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MIN_YEAR = 1970;
const MAX_YEAR = 2199;

/** True when `text` is a `YYYY-MM-DD` date that exists and lies within the supported years. */
export const isCalendarDate = (text: string): boolean => {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const date = new Date(`${text}T00:00:00Z`);
  const year = date.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR && date.toISOString().startsWith(text);
};

const DATE_PART_OPTIONS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

// Constructing an Intl.DateTimeFormat is too slow to repeat for every row of a list.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** An older phone lacks newer zone names such as Europe/Kyiv, and then uses its own zone. */
const createDateFormatter = (timeZone: string): Intl.DateTimeFormat => {
  try {
    return new Intl.DateTimeFormat('en-US', { ...DATE_PART_OPTIONS, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', DATE_PART_OPTIONS);
  }
};

/** The `YYYY-MM-DD` date of `instant` in the IANA zone `timeZone`. */
export const getCalendarDate = (instant: Date, timeZone: string): string => {
  const formatter = formattersByTimeZone.get(timeZone) ?? createDateFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const parts = formatter.formatToParts(instant);
  return ['year', 'month', 'day']
    .map((type) => parts.find((part) => part.type === type)?.value)
    .join('-');
};

/** Intl accepts these abbreviations and retired names, which PostgreSQL lacks or reads otherwise. */
const UNSUPPORTED_TIME_ZONE_PATTERN =
  /^((?!UTC|GMT)[a-z]{3}|SystemV\/.*|US\/Pacific-New|Canada\/East-Saskatchewan)$/i;

export const isTimeZone = (timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    // Intl also accepts offsets such as +01:00, which PostgreSQL reads with the opposite sign.
    return /^[a-z]/i.test(timeZone) && !UNSUPPORTED_TIME_ZONE_PATTERN.test(timeZone);
  } catch {
    return false;
  }
};
