import type { Firestore, Transaction, Unsubscribe } from 'firebase/firestore';
import { refuse, type ErrorCode } from '@domain/errors';
import { checkReach } from './calls.service';
import { firebase } from './firebase';

type Database = typeof import('firebase/firestore') & { db: Firestore };

let database: Database | undefined;

/** Firestore is the largest library in the app and a visitor never needs it, so it loads on first use. */
export async function openDatabase(): Promise<Database> {
  const sdk = await import('firebase/firestore');
  const { app, backend } = firebase();
  // Its log lines name document paths, and losing the connection is something we show rather than log.
  sdk.setLogLevel('silent');
  return (database ??= {
    ...sdk,
    db: sdk.initializeFirestore(
      app,
      backend.emulators ? { host: backend.emulators.firestoreHost, ssl: false } : {},
    ),
  });
}

/** After an outage the SDK may wait up to a minute before it tries again. This spares it the wait. */
export async function reconnectDatabase(): Promise<void> {
  await database?.disableNetwork(database.db);
  await database?.enableNetwork(database.db);
}

const RESUBSCRIBE_AFTER = 5_000;

/** The SDK resumes a listener after a dropped connection, but not after an error. This does both. */
export function listen(subscribe: (database: Database, onError: () => void) => Unsubscribe): Unsubscribe {
  let stopped = false;
  let stop = () => {};
  const again = () => {
    const timer = setTimeout(start, RESUBSCRIBE_AFTER);
    stop = () => clearTimeout(timer);
  };
  const start = () => {
    if (!stopped) openDatabase().then((opened) => !stopped && (stop = subscribe(opened, again)), again);
  };
  start();
  return () => {
    stopped = true;
    stop();
  };
}

/** Always a transaction: a plain write would wait while offline and go out later, unseen. */
export async function write(
  work: (tx: Transaction, database: Database) => unknown,
  ifDenied: ErrorCode = 'forbidden',
): Promise<void> {
  try {
    const opened = await openDatabase();
    await opened.runTransaction(opened.db, async (tx) => void (await work(tx, opened)), { maxAttempts: 1 });
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') refuse(ifDenied);
    void checkReach();
    refuse('offline');
  }
}
