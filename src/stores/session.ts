import { create } from 'zustand';
import type { User } from '@domain/accounts/user';
import type { Notice } from '@domain/messages/notice';
import type { Thread } from '@domain/messages/thread';
import { deviceStore, memoryStore, savedStore } from './create';

/** The one holder of who is signed in. It is saved, so the app knows at once, even with no server in reach. */
export const useSession = savedStore('session', {
  uid: null as string | null,
  user: null as User | null,
  isStaff: null as boolean | null,
});

export const useActivity = memoryStore({
  unreadThreads: [] as Thread[],
  notices: null as Notice[] | null,
  savedIds: [] as string[],
  showPrivate: false,
  tripAtHand: '',
});

/** `retired` is a token that the server has yet to be told to forget. */
export const usePushToken = deviceStore('push', {
  current: null as string | null,
  retired: null as string | null,
});

/** Rises at each sign-out. A screen from an earlier generation is taken down at once. */
export const useGeneration = create(() => 0);
