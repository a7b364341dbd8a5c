import { focusManager } from '@tanstack/react-query';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, type ReactNode } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useLocked, usePresence } from '@/stores/lock';
import { useActivity } from '@/stores/session';
import { Cover } from './Cover';
import { Unlock } from './Unlock';

function watchPresence() {
  // Android takes its picture for the app switcher before any cover could be drawn. This makes that picture blank.
  if (Platform.OS === 'android') void preventScreenCaptureAsync();
  const subscription = AppState.addEventListener('change', (state) => {
    usePresence.setState({ inFront: state === 'active' });
    focusManager.setFocused(state === 'active');
    if (state !== 'background') return;
    Keyboard.dismiss();
    usePresence.setState({ opened: false });
    useActivity.setState({ showPrivate: false, tripAtHand: '' });
  });
  return () => subscription.remove();
}

/** It stands above the navigator, so a link or a tapped push can change the route but not show it. */
export function LockGate({ children }: { children: ReactNode }) {
  const locked = useLocked();
  const inFront = usePresence((presence) => presence.inFront);
  useEffect(() => watchPresence(), []);
  return (
    <>
      <View style={locked ? styles.hidden : styles.shown}>{children}</View>
      {(locked || !inFront) && <Cover>{locked && <Unlock />}</Cover>}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
