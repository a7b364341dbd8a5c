import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Dimensions } from 'react-native';
import { RuntimeContext } from '@/config/runtime';
import { i18n } from '@/locales';
import { queryClient } from '@/services/cache.service';
import { resetStores } from '@/stores/create';
import { usePresence } from '@/stores/lock';
import { useNetwork } from '@/stores/network';
import { usePushToken, useSession } from '@/stores/session';
import { NOW, sam } from './answers';
import { phone, resetPhone } from './phone';
import { download, resetServer, server } from './server';

export const { t } = i18n;

export const runtime = {
  backend: { projectId: 'test', apiKey: 'test', functionsUrl: 'https://server.test' },
  google: {
    clientId: 'client',
    authorizationEndpoint: 'https://google.test/auth',
    tokenEndpoint: 'https://google.test/token',
  },
  cards: { hasApplePay: async () => phone.applePay, askApplePay: jest.fn(async () => 'apple-token') },
  push: {
    register: async () => 'push-token',
    unregister: jest.fn(),
    handleTaps(open) {
      if (phone.launchedByPush) open(phone.launchedByPush);
      const taps = DeviceEventEmitter.addListener('pushTapped', open);
      return () => taps.remove();
    },
  },
};

/** Lets time pass in steps, so that React draws between one answer and the request that follows from it. */
export async function wait(milliseconds = 500) {
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(milliseconds / 10));
}

export async function fire(element, event, ...details) {
  await act(async () => void fireEvent(element, event, ...details));
  await wait();
}

export const tap = (name, role = 'button') => fire(screen.getByRole(role, { name }), 'press');

async function emit(event, detail?) {
  act(() => DeviceEventEmitter.emit(event, detail));
  await wait();
}

export const moveApp = (state) => emit('app change', (AppState.currentState = state));
export const tapPush = (path) => emit('pushTapped', path);
export const pressBack = () => emit('hardwareBackPress');

export async function launch(initialUrl) {
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  renderRouter('app', { initialUrl, wrapper });
  await wait();
}

export function launchAsVisitor(initialUrl) {
  server.signedIn = false;
  resetStores();
  return launch(initialUrl);
}

export const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
export const cachedFiles = () => new Directory(Paths.cache).list();

/** Ends the app as the system would: its memory goes, and what it saved stays. */
export async function quit() {
  await cleanupAsync();
  await wait();
  const [storage, keychain] = [await stored(), new Map(phone.keychain)];
  resetStores();
  for (const store of [usePresence, useNetwork, usePushToken]) store.setState(store.getInitialState());
  queryClient.clear();
  await AsyncStorage.multiSet(storage);
  phone.keychain = keychain;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  resetPhone();
  resetServer();
  await AsyncStorage.clear();
  cachedFiles().forEach((file) => file.delete());
  global.fetch = jest.fn(download);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => DeviceEventEmitter.addListener(`app ${event}`, listener);
  useSession.setState({ uid: sam.id, user: sam });
});

afterEach(quit);
