import type { RegionOptions } from '@hourkin/domain/api/admin';
import type { Language } from '@hourkin/domain/languages';

// The server provides these because Hermes has no Intl.supportedValuesOf or Intl.DisplayNames.

/** `America/New_York` → `New York (Eastern Time)`. */
const formatTimeZone = (timeZone: string, language: Language): string => {
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  const zoneName = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find((part) => part.type === 'timeZoneName');
  return zoneName ? `${city} (${zoneName.value})` : city;
};

const buildRegionOptions = (language: Language): RegionOptions => {
  const collator = new Intl.Collator(language);
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  const buildOptions = (values: Iterable<string>, getLabel: (value: string) => string) =>
    Array.from(values, (value) => ({ value, label: getLabel(value) })).sort((first, second) =>
      collator.compare(first.label, second.label),
    );

  const timeZones = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']);
  return {
    time_zones: buildOptions(timeZones, (timeZone) => formatTimeZone(timeZone, language)),
    currencies: buildOptions(
      Intl.supportedValuesOf('currency'),
      (code) => `${currencyNames.of(code)} (${code})`,
    ),
  };
};

const optionsByLanguage: Partial<Record<Language, RegionOptions>> = {};

export const getRegionOptions = (language: Language): RegionOptions =>
  (optionsByLanguage[language] ??= buildRegionOptions(language));
