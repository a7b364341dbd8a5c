import type { Firestore } from 'firebase-admin/firestore';
import { unlessExists } from '@server/core/failures';

export interface Sent {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  body: string;
  sentAt: string;
  title?: string;
  path?: string;
}

export const outboxOf = (db: Firestore) => db.collection('devOutbox');

export const standInSender = (db: Firestore, channel: Sent['channel']) => ({
  async send({ key, ...message }: { key: string; to: string; body: string }) {
    await unlessExists(
      outboxOf(db)
        .doc(key)
        .create({ ...message, channel, sentAt: new Date().toISOString() }),
    );
  },
});

/** Newest first. */
export async function readOutbox(db: Firestore, to?: string): Promise<Sent[]> {
  const sent = to ? outboxOf(db).where('to', '==', to) : outboxOf(db);
  return (await sent.orderBy('sentAt', 'desc').limit(50).get()).docs.map((doc) => doc.data() as Sent);
}
