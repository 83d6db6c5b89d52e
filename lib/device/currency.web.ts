import { getCalendars, getLocales } from 'expo-localization';

/** The first two letters of a national currency's ISO 4217 code are its region's ISO 3166 code. */
const NATIONAL_CURRENCIES =
  'AED ALL AMD AOA ARS AUD AZN BAM BBD BDT BHD BOB BRL BSD BWP BYN BZD CAD CDF CHF CLP CNY COP ' +
  'CRC CUP CZK DKK DOP DZD EGP ETB FJD GBP GEL GHS GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ' +
  'ISK JMD JOD JPY KES KGS KHR KRW KWD KZT LAK LBP LKR MAD MDL MGA MKD MMK MNT MUR MWK MXN MYR ' +
  'MZN NAD NGN NIO NOK NPR NZD OMR PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SEK SGD THB ' +
  'TND TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND ZAR ZMW';

const REGIONS_BY_SHARED_CURRENCY = {
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM',
  GBP: 'GG IM JE',
  USD: 'EC PA PR SV',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
};

const REGIONS = [
  ...NATIONAL_CURRENCIES.split(' ').map((currency) => ({ region: currency.slice(0, 2), currency })),
  ...Object.entries(REGIONS_BY_SHARED_CURRENCY).flatMap(([currency, regions]) =>
    regions.split(' ').map((region) => ({ region, currency })),
  ),
];

/** Empty in browsers without `Intl.Locale.prototype.getTimeZones`. */
const listTimeZones = (region: string): string[] => {
  const locale: { region?: string; getTimeZones?: () => string[] | undefined } = new Intl.Locale(
    'und',
    { region },
  );
  return locale.getTimeZones?.() ?? [];
};

/**
 * Browsers report no currency. The time zone is tried before the language's region, because
 * many browsers outside the United States are set to en-US.
 */
export const getDeviceCurrency = (): string | undefined => {
  const timeZone = getCalendars()[0].timeZone ?? '';
  const match =
    REGIONS.find(({ region }) => listTimeZones(region).includes(timeZone)) ??
    REGIONS.find(({ region }) => region === getLocales()[0].regionCode);
  return match?.currency;
};
