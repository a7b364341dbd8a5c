import { router } from 'expo-router';

import { useSession } from '@/stores/session';

export function ifSignedIn(action: () => unknown): void {
  if (useSession.getState().uid) action();
  else router.push('/sign-in');
}

/** Opens a screen as the only one on the stack. */
export function goToTop(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

/** A screen that was opened by a link has nothing under it, so it goes to its parent. */
export function goBack(parent: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Paths come in from links and pushes, and must not lead out of the app. */
export const isOwnPath = (path: unknown): path is string => typeof path === 'string' && /^\/[a-z]/.test(path);
