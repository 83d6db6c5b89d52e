// Fakes for device modules only. The app's own modules run unmocked.

// The preset's jest.fn records every call, and React reads the clock for each component it renders.
performance.now = Date.now;

// Hermes implements only this part of Intl, so code that needs more must fail here too.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    deleteItemAsync: jest.fn(async (key) => {
      items.delete(key);
    }),
  };
});

jest.mock('expo-network', () => {
  const onlineState = { type: 'WIFI', isConnected: true, isInternetReachable: true };
  return {
    getNetworkStateAsync: jest.fn(async () => onlineState),
    useNetworkState: jest.fn(() => onlineState),
    addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').getRandomValues }));

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

jest.mock('expo-localization', () => {
  const locales = [
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
    },
  ];
  const calendars = [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
    getCalendars: jest.fn(() => calendars),
    useCalendars: jest.fn(() => calendars),
  };
});

jest.mock('expo-notifications', () => {
  const grantedPermission = { status: 'granted', granted: true, canAskAgain: true };
  return {
    PermissionStatus: require('expo').PermissionStatus,
    getPermissionsAsync: jest.fn(async () => grantedPermission),
    requestPermissionsAsync: jest.fn(async () => grantedPermission),
    setBadgeCountAsync: jest.fn(async () => true),
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// FlashList renders no rows until native layout reports a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// Component tests render signed-in screens without components/accountScreens.
require('./lib/accountTranslations');
