import { DEFAULT_CURRENCY, DEFAULT_TIME_ZONE } from '@hourkin/domain/api/communities';
import { CurrencySchema, TimeZoneSchema } from '@hourkin/domain/fields';
import { getCalendars } from 'expo-localization';
import * as v from 'valibot';
import { getDeviceCurrency } from './currency';

const RegionSchema = v.object({
  time_zone: v.fallback(TimeZoneSchema, DEFAULT_TIME_ZONE),
  currency: v.fallback(CurrencySchema, DEFAULT_CURRENCY),
});

/** The device's time zone and currency, with defaults for any that it does not report. */
export const getDeviceRegion = () =>
  v.parse(RegionSchema, { time_zone: getCalendars()[0].timeZone, currency: getDeviceCurrency() });
