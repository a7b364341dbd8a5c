import type { Profile, User, UserSettings } from '@domain/accounts/user';
import { refuse } from '@domain/errors';
import { FORMAT_VERSION } from '@domain/limits';
import type { Notice } from '@domain/messages/notice';
import { useSession } from '@/stores/session';
import { listen, write } from './database';

const NOTICES_SHOWN = 30;

export const myId = (): string => useSession.getState().uid ?? refuse('sign_in_required');

type ProfileChanges = Partial<Omit<Profile, 'settings'>> & { settings?: Partial<UserSettings> };

export const updateProfile = (changes: ProfileChanges) =>
  write((tx, { db, doc }) => tx.set(doc(db, 'users', myId()), changes, { merge: true }));

export const watchProfile = (uid: string, onUser: (user: User) => void) =>
  listen(({ db, doc, onSnapshot }, onError) =>
    onSnapshot(doc(db, 'users', uid), (user) => user.exists() && onUser(user.data() as User), onError),
  );

/** The server touches a person's pulse whenever one of their bookings changes. */
export const watchPulse = (uid: string, onChange: () => void) =>
  listen(({ db, doc, onSnapshot }, onError) =>
    onSnapshot(doc(db, 'pulses', uid), (pulse) => pulse.exists() && onChange(), onError),
  );

export const watchNotices = (uid: string, onNotices: (notices: Notice[]) => void) =>
  listen(({ db, collection, query, where, orderBy, limit, onSnapshot }, onError) =>
    onSnapshot(
      query(
        collection(db, 'notices'),
        where('userId', '==', uid),
        orderBy('createdAt', 'desc'),
        limit(NOTICES_SHOWN),
      ),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => !metadata.fromCache && onNotices(docs.map((notice) => notice.data() as Notice)),
      onError,
    ),
  );

export const watchSavedStays = (uid: string, most: number, onIds: (listingIds: string[]) => void) =>
  listen(({ db, collection, query, orderBy, limit, onSnapshot }, onError) =>
    onSnapshot(
      query(collection(db, 'users', uid, 'savedStays'), orderBy('savedAt', 'desc'), limit(most)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => !metadata.fromCache && onIds(docs.map(({ id }) => id)),
      onError,
    ),
  );

export const setSaved = (listingId: string, saved: boolean) =>
  write((tx, { db, doc, serverTimestamp }) => {
    const ref = doc(db, 'users', myId(), 'savedStays', listingId);
    return saved ? tx.set(ref, { v: FORMAT_VERSION, savedAt: serverTimestamp() }) : tx.delete(ref);
  }, 'listing_unavailable');
