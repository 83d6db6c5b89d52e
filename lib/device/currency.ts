import { getLocales } from 'expo-localization';

/** The ISO 4217 code of the device's region, if it has one. */
export const getDeviceCurrency = (): string | undefined =>
  getLocales()[0].currencyCode ?? undefined;
