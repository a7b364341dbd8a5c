import type { DevicePush } from '@/ports/push';
import { usePushToken } from '@/stores/session';
import { call } from './calls.service';

export async function forgetRetiredToken(): Promise<void> {
  const { retired } = usePushToken.getState();
  if (!retired) return;
  await call('unregisterDevice', { token: retired });
  usePushToken.setState({ retired: null });
}

export async function registerForPush(push: DevicePush): Promise<void> {
  await forgetRetiredToken();
  const token = await push.register();
  usePushToken.setState({ current: token });
  if (token) await call('registerDevice', { token });
}

/** Offline, the token waits as retired until the server can be told. */
export async function unregisterFromPush(push: DevicePush | undefined): Promise<void> {
  usePushToken.setState(({ current, retired }) => ({ current: null, retired: current ?? retired }));
  await Promise.allSettled([push?.unregister(), forgetRetiredToken()]);
}
