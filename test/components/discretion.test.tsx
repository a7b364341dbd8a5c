import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { authenticateAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, BackHandler, Platform } from 'react-native';
import {
  cachedFiles,
  fire,
  launch,
  launchAsVisitor,
  moveApp,
  pressBack,
  quit,
  runtime,
  stored,
  t,
  tap,
  tapPush,
  wait,
} from './support/app';
import { phone } from './support/phone';
import { server } from './support/server';

const [PIN, WRONG] = ['246810', '000000'];
const ADDRESS = 'Uferweg 7, Berlin';

const type = (pin) => fire(screen.getByLabelText(t('lock.pin')), 'changeText', pin);

async function choosePin() {
  await launch('/profile/privacy');
  await tap(t('lock.usePin'), 'switch');
  await type(PIN);
  await type(PIN);
}

async function leaveAndReturn() {
  await moveApp('background');
  await moveApp('active');
}

function expectLocked() {
  expect(screen.getByText(t('lock.enter'))).toBeVisible();
  expect(screen.queryByLabelText(t('shell.account'))).toBeNull();
  for (const behind of screen.getAllByLabelText(t('shell.account'), { includeHiddenElements: true }))
    expect(behind).not.toBeVisible();
}

function expectOpen() {
  expect(screen.queryByTestId('cover')).toBeNull();
  expect(screen.getByLabelText(t('shell.account'))).toBeVisible();
}

describe('with a PIN', () => {
  beforeEach(choosePin);

  test.each([
    ['a link', '/trips/trip1', null],
    ['a tapped push', '/', '/trips/trip1'],
  ])('a cold start by %s stays locked, and leads there once opened', async (_, link, push) => {
    await quit();
    phone.launchedByPush = push;
    await launch(link);
    expectLocked();
    expect(screen.queryByText(ADDRESS)).toBeNull();
    await type(PIN);
    expect(screen.getByText(ADDRESS)).toBeVisible();
    expect(JSON.stringify([await stored(), [...phone.keychain]])).not.toContain(`"${PIN}`);
  });

  test('leaving locks the app and its open sheet, and a push does not open it', async () => {
    await tap(t('shell.account'));
    await leaveAndReturn();
    expect(screen.queryByText(t('shell.clear'))).toBeNull();
    await tapPush('/trips/trip1');
    expectLocked();
  });

  test('wrong tries bring growing waits, which the right PIN must sit out too', async () => {
    await leaveAndReturn();
    for (const pin of [WRONG, WRONG, WRONG]) await type(pin);
    expect(screen.getByText('Try again in 15 seconds.')).toBeVisible();
    await type(PIN);
    expectLocked();
    await wait(15_000);
    await type(WRONG);
    expect(screen.getByText('Try again in 30 seconds.')).toBeVisible();
    await wait(30_000);
    await type(PIN);
    expectOpen();
  });

  test('neither a restart nor a later date on the phone ends the wait', async () => {
    await leaveAndReturn();
    for (const pin of [WRONG, WRONG, WRONG]) await type(pin);
    await quit();
    jest.setSystemTime(new Date('2027-06-02'));
    await launch('/');
    await type(PIN);
    expectLocked();
  });

  test('a face or finger opens it only once allowed, and only if it is recognised', async () => {
    await leaveAndReturn();
    expect(screen.queryByText(t('lock.biometrics'))).toBeNull();
    await type(PIN);
    await tap(t('lock.biometrics'), 'switch');
    await leaveAndReturn();
    phone.biometrics.recognises = false;
    await tap(t('lock.biometrics'));
    expectLocked();
    phone.biometrics.recognises = true;
    await tap(t('lock.biometrics'));
    expectOpen();
    expect(authenticateAsync.mock.lastCall).toMatchObject([
      { disableDeviceFallback: true, biometricsSecurityLevel: 'strong' },
    ]);
  });

  test('weak biometrics are not offered', async () => {
    await quit();
    phone.biometrics.level = 2;
    await launch('/profile/privacy');
    await type(PIN);
    expectOpen();
    expect(screen.queryByText(t('lock.biometrics'))).toBeNull();
  });

  test('forgetting it means signing in again', async () => {
    await leaveAndReturn();
    await tap(t('lock.forgot'));
    await tapPush('/trips/trip1');
    expect(screen.getByText(t('signIn.needed'))).toBeVisible();
    expect([server.signedIn, phone.keychain.size]).toEqual([false, 0]);
  });

  test('a fresh install ignores the PIN that the keychain kept', async () => {
    await quit();
    await AsyncStorage.clear();
    expect(phone.keychain.size).toBe(1);
    await launch('/');
    expectOpen();
  });

  test.each([
    ['has lost it', () => undefined],
    ['cannot be read', () => Promise.reject(new Error('Could not decrypt'))],
  ])('the app stays locked when the keychain %s', async (_, read) => {
    await quit();
    phone.keychain.get = read;
    await launch('/trips/trip1');
    expectLocked();
  });

  test('a crash screen that was left open is no way round it', async () => {
    server.answers.getBooking = { booking: {} };
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await tapPush('/trips/damaged');
    logged.mockRestore();
    await leaveAndReturn();
    await tap(t('deadEnd.home'));
    expectLocked();
  });
});

test('the app switcher shows a cover, over an open sheet too', async () => {
  await launch('/trips/trip1');
  await tap(t('shell.account'));
  await moveApp('inactive');
  expect(screen.getAllByTestId('cover')).toHaveLength(2);
  await moveApp('active');
  expect(screen.queryByTestId('cover')).toBeNull();
});

test.each([
  ['online', true],
  ['offline', false],
])('"Clear this phone" wipes storage, files and pictures in two taps, %s', async (_, reachable) => {
  await choosePin();
  await tap(t('privacy.download'));
  await tapPush('/search?lat=41.2&lng=1.8&km=5&place=Sitges');
  await tapPush('/trips/trip1');
  await wait();
  const traces = async () => {
    const storage = JSON.stringify(await stored());
    const secrets = ['sam@example.com', ADDRESS, 'Sitges'].filter((secret) => storage.includes(secret));
    return [...secrets, ...cachedFiles().map(({ name }) => name), ...phone.keychain.keys()];
  };
  expect(await traces()).toEqual(['sam@example.com', ADDRESS, 'Sitges', 'my-data.json', 'lock']);

  server.reachable = reachable;
  await tap(t('shell.account'));
  await tap(t('shell.clear'));
  await wait();
  expect(await traces()).toEqual([]);
  for (const wipe of [Image.clearDiskCache, Image.clearMemoryCache, runtime.push.unregister])
    expect(wipe).toHaveBeenCalled();
  expect(server.signedIn).toBe(false);
  expect(screen.getByText(t('explore.greeting'))).toBeVisible();
  expect(screen.queryByText(ADDRESS, { includeHiddenElements: true })).toBeNull();
});

test('"Clear this phone" on the first screen forgets what was typed there', async () => {
  server.answers.findPlaces = { places: [] };
  await launch('/');
  await fire(screen.getByLabelText(t('explore.where')), 'changeText', 'Sitges');
  await tap(t('shell.account'));
  await tap(t('shell.clear'));
  expect(screen.getByLabelText(t('explore.where'))).toHaveDisplayValue('');
});

if (Platform.OS === 'android')
  describe('on Android', () => {
    test('Back leaves a locked app instead of moving behind the lock', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await choosePin();
      await tapPush('/trips/trip1');
      await leaveAndReturn();
      await pressBack();
      expect(exit).toHaveBeenCalledTimes(1);
      await type(PIN);
      expect(screen.getByText(ADDRESS)).toBeVisible();
      await pressBack();
      expect(screen).toHavePathname('/profile/privacy');
    });

    test('a window that is rebuilt is uncovered, and kept from the app switcher again', async () => {
      await launchAsVisitor('/');
      await moveApp('background');
      screen.unmount();
      AppState.currentState = 'active';
      await launch('/');
      expectOpen();
      expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
    });
  });
