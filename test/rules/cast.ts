import { serverTimestamp } from 'firebase/firestore';
import { defaultSettings } from '@domain/accounts/user';
import { emptyDraft } from '@domain/listings/draft';
import { ACTIVE, openClients } from './clients';

export const thread = { kind: 'booking', memberIds: ['guest', 'host'], unreadBy: ['host'], pairId: 'pair' };

export const message = (id, changes = {}) => ({
  v: 1,
  id,
  threadId: 'stay',
  senderId: 'guest',
  body: 'Hello',
  sentAt: serverTimestamp(),
  ...changes,
});
export const readMark = (changes = {}) => ({
  v: 1,
  threadId: 'stay',
  userId: 'guest',
  readAt: serverTimestamp(),
  ...changes,
});
export const savedStay = () => ({ v: 1, savedAt: serverTimestamp() });

/** Five kinds of caller around one listing and one thread. Each member's id is the name of their part. */
export async function openCast() {
  const clients = await openClients();
  await clients.seed({
    'access/stranger': ACTIVE,
    'access/guest': ACTIVE,
    'access/host': ACTIVE,
    'access/staff': { ...ACTIVE, staff: true },
    'users/guest': {
      displayName: '',
      pronouns: '',
      language: 'en',
      settings: defaultSettings,
      noticesSeenAt: '',
      isHost: false,
      pointsBalance: 0,
    },
    'listings/loft': { title: 'Loft' },
    'drafts/loft': { hostId: 'host', draft: emptyDraft },
    'threads/stay': thread,
    'threads/stay/messages/first': message('first'),
  });
  const members = ['stranger', 'guest', 'host', 'staff'].map((uid) => [uid, clients.signedIn(uid)]);
  return { ...clients, callers: { visitor: clients.visitor, ...Object.fromEntries(members) } };
}
