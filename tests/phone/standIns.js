// Stand-ins for the native side. They show what the app asks of each library, not how a phone answers.

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-file-system', () => require('./memoryFiles'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: jest.requireActual('expo-haptics').AndroidHaptics,
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined)
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('@/platform/appConfig', () => ({ readDownloadUrl: () => 'https://example.com/app' }));

// Each read of a React Native export calls `require`, which is slow in jest. Once is enough.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// The stack navigator touches a deprecated export as it loads.
const { warn } = console;
console.warn = (text, ...rest) =>
  /^InteractionManager has been deprecated/.test(text) || warn(text, ...rest);

beforeEach(() => {
  const { getCalendars, getLocales } = require('expo-localization');
  const { accountStore, appStore } = require('@/platform/keyValue');

  jest.clearAllMocks();
  jest.spyOn(reactNative.PixelRatio, 'getFontScale').mockReturnValue(1);
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00Z') });
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB' }]);
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Madrid', firstWeekday: 2 }]);
  appStore.clearAll();
  accountStore.clearAll();
  require('./memoryFiles').disk.clear();
});
