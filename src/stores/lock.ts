import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { secureStorage } from '@/device/secureStorage';
import { savedStore } from './create';

const HAS_PIN = 'hasPin';
const NO_PIN_FITS = JSON.stringify({ state: { pin: { salt: '', hash: '' } } });

/**
 * The keychain outlives the app on iOS and can lose its key on Android. So whether there is a PIN is noted beside
 * the data that it guards: a fresh install ignores an old PIN, and a PIN that cannot be read keeps the app locked.
 */
const lockStorage: StateStorage = {
  async getItem(key) {
    if (!(await AsyncStorage.getItem(HAS_PIN))) return null;
    try {
      return (await secureStorage.getItem(key)) ?? NO_PIN_FITS;
    } catch {
      return NO_PIN_FITS;
    }
  },
  setItem: (key, value) =>
    JSON.parse(value).state.pin
      ? Promise.all([secureStorage.setItem(key, value), AsyncStorage.setItem(HAS_PIN, '1')])
      : lockStorage.removeItem(key),
  removeItem: (key) => Promise.allSettled([AsyncStorage.removeItem(HAS_PIN), secureStorage.removeItem(key)]),
};

export const useLock = savedStore(
  'lock',
  { pin: null as { salt: string; hash: string } | null, biometrics: false, failures: 0 },
  lockStorage,
);

/** `opened` starts false and is never saved, so an app with a PIN always starts locked, whatever launched it. */
export const usePresence = create(() => ({ opened: false, inFront: true }));

export function useLocked(): boolean {
  const opened = usePresence((presence) => presence.opened);
  return useLock(({ pin }) => pin !== null) && !opened;
}

/** Whether the screens are out of sight, behind the lock or the app switcher's cover. */
export function useConcealed(): boolean {
  const inFront = usePresence((presence) => presence.inFront);
  return useLocked() || !inFront;
}
