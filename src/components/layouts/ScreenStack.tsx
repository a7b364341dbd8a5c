import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useLocked } from '@/stores/lock';
import { useGeneration } from '@/stores/session';

/** Navigation takes a moment, in which a screen that was still up could write its data back after a sign-out. */
function UntilSignOut({ children }: { children: ReactNode }) {
  const generation = useGeneration();
  const [born] = useState(generation);
  return born === generation && children;
}

function backToStart(): boolean {
  if (router.canGoBack()) return false;
  router.replace('/');
  return true;
}

export function ScreenStack() {
  // A drawer entry replaces the stack, yet Android's Back should lead to the first screen before it leaves the app.
  const [pathname, locked] = [usePathname(), useLocked()];
  const leadsBack = Platform.OS === 'android' && pathname !== '/' && !locked;
  useEffect(
    () => (leadsBack ? BackHandler.addEventListener('hardwareBackPress', backToStart).remove : undefined),
    [leadsBack],
  );
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <UntilSignOut>{children}</UntilSignOut>}
    />
  );
}
