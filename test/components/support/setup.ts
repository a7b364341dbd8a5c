import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

jest.mock('firebase/app', () => jest.requireActual('./server').firebase);
jest.mock('firebase/auth', () => jest.requireActual('./server').firebase);
jest.mock('firebase/firestore', () => jest.requireActual('./server').firebase);
jest.mock('firebase/functions', () => jest.requireActual('./server').firebase);

jest.mock('expo-calendar/legacy', () => jest.requireActual('./phone').libraries.calendar);
jest.mock('expo-crypto', () => jest.requireActual('./phone').libraries.crypto);
jest.mock('expo-document-picker', () => jest.requireActual('./phone').libraries.documentPicker);
jest.mock('expo-image', () => jest.requireActual('./phone').libraries.image);
jest.mock('expo-image-manipulator', () => jest.requireActual('./phone').libraries.manipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./phone').libraries.photoPicker);
jest.mock('expo-local-authentication', () => jest.requireActual('./phone').libraries.biometrics);
jest.mock('expo-location', () => jest.requireActual('./phone').libraries.location);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').libraries.secureStore);
jest.mock('react-native-maps', () => jest.requireActual('./phone').libraries.maps);
jest.mock('react-native-webview', () => jest.requireActual('./phone').libraries.webView);
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession() {}, openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../../app.json').expo },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The router's testing library installs this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Metro leaves a style sheet out of a phone's bundle.
jest.mock('@/theme/page.css', () => ({}));
// FlashList draws no row until it has been measured.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));

// The drawer library trips this one, whatever the app does.
const NOT_OURS = /^InteractionManager has been deprecated/;
const complaints = [];
console.error = console.warn = (...words) => NOT_OURS.test(words[0]) || complaints.push(format(...words));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
