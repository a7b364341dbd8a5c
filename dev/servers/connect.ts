import '../no-metadata-server';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Context } from '@server/core/context';
import { contextSource } from '@server/openContext';
import { ASSETS_DIR } from '../../scripts/functions-bundle';
import { PROJECT_ID } from '../addresses';
import { devSettings, standInAdapters } from '../stand-ins';
import { movableClock } from '../stand-ins/clock';

/** The server's own code, run in this process against the emulators, with the stand-ins. */
export function connect(projectId = PROJECT_ID): Promise<Context> {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('No emulator is set, and dev code never talks to a real project');
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  return contextSource({ ...standInAdapters(db), clock: movableClock(db) }, devSettings(ASSETS_DIR), app)();
}
