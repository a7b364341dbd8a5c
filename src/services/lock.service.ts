import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { HOUR } from '@domain/dates';
import { useLock, usePresence } from '@/stores/lock';

export const PIN_LENGTH = 6;
const FREE_TRIES = 3;
const FIRST_DELAY = 15_000;

const hashOf = (salt: string, pin: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);

const delayAfter = (failures: number) =>
  failures < FREE_TRIES ? 0 : Math.min(HOUR, FIRST_DELAY * 2 ** (failures - FREE_TRIES));

function open(): void {
  useLock.setState({ failures: 0, retryAt: 0 });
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
  const { pin, failures, retryAt } = useLock.getState();
  if (!pin || Date.now() < retryAt) return false;
  const right = (await hashOf(pin.salt, typed)) === pin.hash;
  const delay = delayAfter(failures + 1);
  if (right) open();
  else useLock.setState({ failures: failures + 1, retryAt: delay && Date.now() + delay });
  return right;
}

export const hasBiometrics = (): Promise<boolean> => isEnrolledAsync();

/** The phone's own passcode is no way in: whoever has the phone open may well know it. */
export async function tryBiometrics(promptMessage: string, cancelLabel: string): Promise<void> {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel,
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  if (success) open();
}
