import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Context, Settings } from './core/context';
import { openStore } from './core/store';
import type { Ports } from './ports';

const defaultApp = () => getApps().find((app) => app.name === '[DEFAULT]') ?? initializeApp();

/** Gives a function that makes the context for one call. */
export function contextSource(
  ports: Ports,
  settings: Settings,
  app: App = defaultApp(),
): () => Promise<Context> {
  const db = getFirestore(app);
  const shared = { db, store: openStore(db), auth: getAuth(app), ports, settings };
  return async () => {
    const offset = ports.clock ? (await ports.clock()).getTime() - Date.now() : 0;
    return { ...shared, now: () => new Date(Date.now() + offset) };
  };
}
