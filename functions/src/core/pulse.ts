import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from './context';

/** Open apps watch their pulse, and read again whatever they are showing. */
export const touchPulse = (ctx: Context, uid: string) =>
  ctx.store.pulses.doc(uid).set({ at: FieldValue.serverTimestamp() });
