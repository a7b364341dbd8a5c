import type { Firestore } from 'firebase-admin/firestore';
import type { Settings } from '@server/core/context';
import type { Adapters } from '@server/ports';
import { standInSender } from './outbox';
import { standInPayments } from './payments';

/** They keep their state in Firestore, since the emulator runs several workers. */
export const standInAdapters = (db: Firestore): Adapters => ({
  payments: standInPayments(db),
  mail: standInSender(db, 'mail'),
  sms: standInSender(db, 'sms'),
  push: standInSender(db, 'push'),
});

export const devSettings = (assetsDir: string): Settings => ({
  assetsDir,
  issuer: ['Example Travel Ltd', '1 Sample Street, Exampleton'],
  adapterTimeoutMs: 20_000,
});
