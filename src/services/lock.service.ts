import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { HOUR } from '@domain/dates';
import { useLock, usePresence } from '@/stores/lock';

export const PIN_LENGTH = 6;
const FREE_TRIES = 3;
const FIRST_DELAY = 15_000;

const hashOf = (salt: string, pin: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);

const delayAfter = (failures: number) =>
  failures < FREE_TRIES ? 0 : Math.min(HOUR, FIRST_DELAY * 2 ** (failures - FREE_TRIES));

// Timed on the app's own clock, since anyone can put the phone's forward. A restart begins the wait again.
let lastTryAt = performance.now();

export function secondsToWait(): number {
  const waited = Math.max(0, performance.now() - lastTryAt);
  return Math.max(0, Math.ceil((delayAfter(useLock.getState().failures) - waited) / 1_000));
}

function open(): void {
  useLock.setState({ failures: 0 });
  usePresence.setState({ opened: true });
}

export async function setPin(pin: string): Promise<void> {
  const salt = randomUUID();
  const hash = await hashOf(salt, pin);
  open();
  useLock.setState({ pin: { salt, hash } });
}

export const removePin = () => useLock.setState(useLock.getInitialState());

export async function tryPin(typed: string): Promise<boolean> {
  const { pin } = useLock.getState();
  if (!pin || secondsToWait() > 0) return false;
  lastTryAt = performance.now();
  const right = (await hashOf(pin.salt, typed)) === pin.hash;
  if (right) open();
  else useLock.setState(({ failures }) => ({ failures: failures + 1 }));
  return right;
}

/** Android's weaker class includes face unlock by an ordinary camera, which a photograph can pass. */
export const hasBiometrics = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;

/** The phone's own passcode is no way in: whoever has the phone open may well know it. */
export async function tryBiometrics(promptMessage: string, cancelLabel: string): Promise<void> {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel,
    biometricsSecurityLevel: 'strong',
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  if (success) open();
}
