import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, type ReactNode } from 'react';
import {
  AppState,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
  type AppStateStatus,
  type ViewStyle,
} from 'react-native';
import { useLocked, usePresence } from '@/stores/lock';
import { useActivity } from '@/stores/session';
import { invisibleOnWeb } from '@/theme';
import { Cover } from './Cover';
import { Unlock } from './Unlock';

function close() {
  Keyboard.dismiss();
  usePresence.setState({ opened: false });
  useActivity.setState({ showPrivate: false, tripAtHand: '' });
}

function follow(state: AppStateStatus) {
  const inFront = state !== 'background' && state !== 'inactive';
  usePresence.setState({ inFront });
  focusManager.setFocused(inFront);
  if (state === 'background') close();
}

/** Android can rebuild its window while the stores live on, so each mount starts from what is true now. */
function watchPresence() {
  // Android takes its picture for the app switcher before any cover could be drawn. This makes that picture blank.
  // The library skips a key that it has seen, which would leave a rebuilt window unguarded.
  if (Platform.OS === 'android') void preventScreenCaptureAsync(randomUUID());
  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    // Nothing watches while the crash screen is up, and the phone may change hands.
    close();
  };
}

/** Android's Back would otherwise walk through the screens behind the lock. */
function leaveOnBack() {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** It stands above the navigator, so a link or a tapped push can change the route but not show it. */
export function LockGate({ children }: { children: ReactNode }) {
  const locked = useLocked();
  const inFront = usePresence((presence) => presence.inFront);
  useEffect(() => watchPresence(), []);
  useEffect(() => (locked && Platform.OS === 'android' ? leaveOnBack() : undefined), [locked]);
  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={[styles.screens, locked && styles.hidden]}>
        {children}
      </View>
      {(locked || !inFront) && <Cover>{inFront && <Unlock />}</Cover>}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // iOS destroys the native views under `display: none`, and with them the stack, scroll positions and the map.
  hidden: Platform.select<ViewStyle>({
    ios: { opacity: 0, pointerEvents: 'none' },
    android: { display: 'none' },
    default: invisibleOnWeb ?? {},
  }),
});
