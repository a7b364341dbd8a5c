import { deleteApp } from 'firebase/app';
import {
  GoogleAuthProvider,
  inMemoryPersistence,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { Access, Language } from '@domain/accounts/user';
import { refuse } from '@domain/errors';
import { wipeFiles } from '@/device/files';
import type { DevicePush } from '@/ports/push';
import { resetStores } from '@/stores/create';
import { useGeneration, useSession } from '@/stores/session';
import { dropOfflineCopy, queryClient, refreshAnswers } from './cache.service';
import { call, checkReach } from './calls.service';
import { listen } from './database';
import { firebase, openFirebase } from './firebase';
import { unregisterFromPush } from './push.service';

async function startSession({ token }: { token: string }): Promise<void> {
  const { user } = await signInWithCustomToken(firebase().auth, token).catch(() => refuse('offline'));
  useSession.setState({ uid: user.uid });
  void refreshAnswers();
}

export const signInWithCode = async (challengeId: string, code: string, language: Language) =>
  startSession(await call('confirmSignInCode', { challengeId, code, language }));

/** Google's credential signs in to a throwaway connection, whose only use is to prove the address. */
export async function signInWithGoogle(idToken: string, language: Language): Promise<void> {
  const proof = openFirebase(firebase().backend, inMemoryPersistence, 'proof');
  try {
    await signInWithCredential(proof.auth, GoogleAuthProvider.credential(idToken)).catch(() =>
      refuse('social_refused'),
    );
    await startSession(await call('confirmSocialSignIn', { language }, proof.functions));
  } finally {
    await deleteApp(proof.app);
  }
}

/** The one way out. It waits for no server, and no step that fails stops another. */
export async function forgetEverything(push: DevicePush | undefined): Promise<void> {
  void unregisterFromPush(push);
  queryClient.clear();
  resetStores();
  useGeneration.setState((generation) => generation + 1, true);
  await Promise.allSettled([signOut(firebase().auth), dropOfflineCopy(), wipeFiles()]);
}

/** Calls back once the session is over: ended from another device or tab, suspended or deleted. */
export function watchSession(uid: string, onEnded: () => void): () => void {
  const { auth } = firebase();
  const stopAuth = onAuthStateChanged(auth, (user) => user?.uid !== uid && onEnded());
  const stopAccess = listen(({ db, doc, onSnapshot }, onError) =>
    onSnapshot(
      doc(db, 'access', uid),
      { includeMetadataChanges: true },
      async (snapshot) => {
        if (snapshot.metadata.fromCache) return void checkReach();
        const access = snapshot.data() as Access | undefined;
        const token = await auth.currentUser?.getIdTokenResult().catch(() => null);
        if (!token || useSession.getState().uid !== uid) return;
        if (access?.status !== 'active' || access.epoch !== token.claims.epoch) onEnded();
        else useSession.setState({ isStaff: access.staff });
      },
      onError,
    ),
  );
  return () => {
    stopAuth();
    stopAccess();
  };
}
