import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { CardTokens } from '@/ports/cards';
import type { DevicePush } from '@/ports/push';
import { testCards } from '../cards';

const TOKEN_KEY = 'dev-push-token';

export const standInCards: CardTokens = {
  tokenize: async ({ number }) =>
    testCards.find((card) => card.number.replace(/ /g, '') === number)?.token ?? 'test-declined',
  hasApplePay: async () => Platform.OS === 'ios',
  askApplePay: async () => 'test-ok',
};

export const useStandInPush = create(() => ({
  token: null as string | null,
  open: null as ((path: string) => void) | null,
  // In a browser, `?push=/some/path` starts the app as a tapped push would.
  launchPath: Platform.OS === 'web' ? new URLSearchParams(location.search).get('push') : null,
}));

export function tapPush(path: string): void {
  const { open } = useStandInPush.getState();
  if (open) open(path);
  else useStandInPush.setState({ launchPath: path });
}

export const standInPush: DevicePush = {
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `device-${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    useStandInPush.setState({ token });
    return token;
  },
  async unregister() {
    useStandInPush.setState({ token: null });
    await AsyncStorage.removeItem(TOKEN_KEY);
  },
  handleTaps(open) {
    const { launchPath } = useStandInPush.getState();
    useStandInPush.setState({ open, launchPath: null });
    if (launchPath) open(launchPath);
    return () => useStandInPush.setState({ open: null });
  },
};
