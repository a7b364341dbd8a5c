import type { QueryDocumentSnapshot, Timestamp } from 'firebase/firestore';
import type { Instant } from '@domain/dates';
import { refuse } from '@domain/errors';
import { FORMAT_VERSION } from '@domain/limits';
import { readMarkId, type Message, type Thread } from '@domain/messages/thread';
import { listen, openDatabase, write } from './database';
import { myId } from './profile.service';

const PAGE = 30;

const instantOf = (time: Timestamp): Instant => time.toDate().toISOString();
const messageIn = (doc: QueryDocumentSnapshot) =>
  ({ ...doc.data(), sentAt: instantOf(doc.get('sentAt')) }) as Message;

export interface MessagePage {
  /** Newest first. */
  messages: Message[];
  older: QueryDocumentSnapshot | null;
}

export async function readMessages(threadId: string, before: MessagePage['older']): Promise<MessagePage> {
  const { db, collection, query, orderBy, startAfter, limit, getDocsFromServer } = await openDatabase();
  const newestFirst = query(
    collection(db, 'threads', threadId, 'messages'),
    orderBy('sentAt', 'desc'),
    limit(PAGE),
  );
  const { docs } = await getDocsFromServer(
    before ? query(newestFirst, startAfter(before)) : newestFirst,
  ).catch(({ code }) => refuse(code === 'permission-denied' ? 'forbidden' : 'offline'));
  return { messages: docs.map(messageIn), older: docs[PAGE - 1] ?? null };
}

/** Has no limit, so however many messages arrive while the phone sleeps, none is skipped when it wakes. */
export const watchMessages = (threadId: string, since: Date, onMessages: (messages: Message[]) => void) =>
  listen(({ db, collection, query, orderBy, startAt, onSnapshot }, onError) =>
    onSnapshot(
      query(collection(db, 'threads', threadId, 'messages'), orderBy('sentAt'), startAt(since)),
      ({ docs }) => onMessages(docs.map(messageIn)),
      onError,
    ),
  );

export const sendMessage = (message: Pick<Message, 'id' | 'threadId' | 'body'>, isRetry: boolean) =>
  write(async (tx, { db, doc, serverTimestamp }) => {
    const ref = doc(db, 'threads', message.threadId, 'messages', message.id);
    // The first try may have arrived with only its reply lost.
    if (isRetry && (await tx.get(ref)).exists()) return;
    tx.set(ref, { ...message, v: FORMAT_VERSION, senderId: myId(), sentAt: serverTimestamp() });
  }, 'cannot_message');

export const markRead = (threadId: string) =>
  write((tx, { db, doc, serverTimestamp }) =>
    tx.set(doc(db, 'readMarks', readMarkId(threadId, myId())), {
      v: FORMAT_VERSION,
      threadId,
      userId: myId(),
      readAt: serverTimestamp(),
    }),
  );

export const watchReadMark = (threadId: string, userId: string, onRead: (at: Instant) => void) =>
  listen(({ db, doc, onSnapshot }, onError) =>
    onSnapshot(
      doc(db, 'readMarks', readMarkId(threadId, userId)),
      (mark) => mark.exists() && onRead(instantOf(mark.get('readAt'))),
      onError,
    ),
  );

export const watchUnreadThreads = (uid: string, onThreads: (threads: Thread[]) => void) =>
  listen(({ db, collection, query, where, limit, onSnapshot }, onError) =>
    onSnapshot(
      query(collection(db, 'threads'), where('unreadBy', 'array-contains', uid), limit(PAGE)),
      ({ docs }) => onThreads(docs.map((thread) => thread.data() as Thread)),
      onError,
    ),
  );
