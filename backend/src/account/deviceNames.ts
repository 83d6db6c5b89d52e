import type { Session } from '@hourkin/domain/api/account';
import type { Language } from '@hourkin/domain/languages';
import { getTranslator } from '../i18n';

// The first match wins: Android also announces Linux, and Edge also announces Chrome and Safari.
const SYSTEMS = [
  { pattern: /iPad/, name: 'iPad', kind: 'tablet' },
  { pattern: /iPhone/, name: 'iPhone', kind: 'phone' },
  { pattern: /CFNetwork/, name: 'iOS', kind: 'phone' },
  { pattern: /Android|okhttp/, name: 'Android', kind: 'phone' },
  { pattern: /Windows/, name: 'Windows', kind: 'computer' },
  { pattern: /CrOS/, name: 'Chromebook', kind: 'computer' },
  { pattern: /Macintosh/, name: 'Mac', kind: 'computer' },
  { pattern: /Linux/, name: 'Linux', kind: 'computer' },
] as const;

const BROWSERS = [
  { pattern: /Edg(A|iOS)?\//, name: 'Edge' },
  { pattern: /OPR\//, name: 'Opera' },
  { pattern: /SamsungBrowser\//, name: 'Samsung Internet' },
  { pattern: /(Firefox|FxiOS)\//, name: 'Firefox' },
  { pattern: /(Chrome|CriOS)\//, name: 'Chrome' },
  { pattern: /Safari\//, name: 'Safari' },
] as const;

/** The HTTP clients of React Native on iOS and Android. */
const NATIVE_CLIENT_PATTERN = /CFNetwork|okhttp/;

export const describeDevice = (
  userAgent: string,
  language: Language,
): Pick<Session, 'device_name' | 'device_kind'> => {
  const t = getTranslator(language);
  const system = SYSTEMS.find(({ pattern }) => pattern.test(userAgent));
  if (!system) return { device_name: t('account.device.unknown'), device_kind: 'unknown' };

  if (NATIVE_CLIENT_PATTERN.test(userAgent)) {
    return {
      device_name: t('account.device.app', { system: system.name }),
      device_kind: system.kind,
    };
  }
  const browser = BROWSERS.find(({ pattern }) => pattern.test(userAgent));
  return {
    device_name: browser
      ? t('account.device.browser', { browser: browser.name, system: system.name })
      : system.name,
    device_kind: system.kind,
  };
};
