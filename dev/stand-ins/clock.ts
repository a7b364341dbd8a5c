import { FieldValue, type Firestore } from 'firebase-admin/firestore';

const clockOf = (db: Firestore) => db.doc('devState/clock');

export const movableClock = (db: Firestore) => async () =>
  new Date(Date.now() + ((await clockOf(db).get()).get('offset') ?? 0));

export const moveClock = (db: Firestore, milliseconds: number) =>
  clockOf(db).set({ offset: FieldValue.increment(milliseconds) }, { merge: true });

export const resetClock = (db: Firestore) => clockOf(db).delete();
