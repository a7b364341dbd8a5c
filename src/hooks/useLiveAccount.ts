import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '@/config/runtime';
import { queryClient, refreshAnswers } from '@/services/cache.service';
import { watchUnreadThreads } from '@/services/messages.service';
import { updateProfile, watchNotices, watchPulse, watchSavedStays } from '@/services/profile.service';
import { forgetRetiredToken, registerForPush } from '@/services/push.service';
import { useOnline } from '@/stores/network';
import { useActivity, useSession } from '@/stores/session';
import { isOwnPath } from '@/utils/navigation';
import { useFormat } from './useFormat';

const HEARTS_SHOWN = 100;

/** Keeps the badges, the bell, the hearts and open screens in step with the server, and looks after push. */
export function useLiveAccount(): void {
  const { push } = useRuntime();
  const uid = useSession((session) => session.uid);
  const hasProfile = useSession(({ user }) => user !== null);
  const { language } = useFormat();
  const online = useOnline();

  useEffect(() => {
    if (!uid) return;
    const stops = [
      watchPulse(uid, refreshAnswers),
      watchNotices(uid, (notices) => useActivity.setState({ notices })),
      watchSavedStays(uid, HEARTS_SHOWN, (savedIds) => useActivity.setState({ savedIds })),
      watchUnreadThreads(uid, (unreadThreads) => {
        useActivity.setState({ unreadThreads });
        void queryClient.invalidateQueries({ queryKey: ['listThreads'] });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [uid]);

  // Both of these are tried again each time the app comes back online.
  useEffect(() => {
    if (online) void Promise.allSettled([uid && push ? registerForPush(push) : forgetRetiredToken()]);
  }, [online, uid, push]);

  useEffect(() => {
    // Read once, not watched: two phones in different languages would otherwise write it back and forth.
    if (online && hasProfile && useSession.getState().user?.language !== language)
      void Promise.allSettled([updateProfile({ language })]);
  }, [online, hasProfile, language]);

  useEffect(() => push?.handleTaps((path) => isOwnPath(path) && router.push(path)), [push]);
}
