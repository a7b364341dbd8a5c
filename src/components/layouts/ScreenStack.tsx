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

// On the web a covered card loses its layout, and a list whose rows measure nothing mounts them all. A screen under
// a transparent one keeps its layout, and `Screen` hides it.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

function backToStart(): boolean {
  if (router.canGoBack()) return false;
  router.replace('/');
  return true;
}

/** A drawer entry replaces the stack, yet Back should lead to the first screen before it leaves the app. */
function AndroidBack() {
  const [pathname, locked] = [usePathname(), useLocked()];
  const leadsBack = pathname !== '/' && !locked;
  useEffect(
    () => (leadsBack ? BackHandler.addEventListener('hardwareBackPress', backToStart).remove : undefined),
    [leadsBack],
  );
  return null;
}

const options = { headerShown: false, presentation } as const;
const layout = ({ children }: { children: ReactNode }) => <UntilSignOut>{children}</UntilSignOut>;

export function ScreenStack() {
  return (
    <>
      {Platform.OS === 'android' && <AndroidBack />}
      <Stack screenOptions={options} screenLayout={layout} />
    </>
  );
}
