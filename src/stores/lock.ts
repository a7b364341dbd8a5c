import { create } from 'zustand';
import { secureStorage } from '@/device/secureStorage';
import { savedStore } from './create';

export const useLock = savedStore(
  'lock',
  { pin: null as { salt: string; hash: string } | null, biometrics: false, failures: 0, retryAt: 0 },
  secureStorage,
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
