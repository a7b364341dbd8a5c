import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { CODE_LENGTH, type Language } from '@domain/accounts/user';
import { later, MINUTE } from '@domain/dates';
import { refuse } from '@domain/errors';
import { requireAdapter, viaAdapter, type Context } from '../core/context';
import { attempt } from '../core/failures';
import { derivedId, randomId } from '../core/ids';
import { read } from '../core/store';
import { wordsIn } from '../core/words';
import { rationCode, wrongTryCounters } from './codeRations';

const LIFETIME = 10 * MINUTE;
const TRIES = 5;

export interface Challenge {
  /** The address or number that a right answer proves. */
  proves: string;
  /** Null for signing in; otherwise the account that is adding a phone. */
  userId: string | null;
  codeHash: string;
  tries: number;
  expireAt: Timestamp;
}

/** `id` is what their rations are counted on: a visitor's network, or a member's account. */
type Asker = Pick<Challenge, 'userId'> & { id: string };

interface Delivery {
  channel: 'mail' | 'sms';
  to: string;
  language: Language;
}

/** The id is never stored and salts the hash, so a copy of the database does not give the code away. */
export async function sendChallenge(
  ctx: Context,
  proves: string,
  asker: Asker,
  { channel, to, language }: Delivery,
) {
  requireAdapter(ctx, channel);
  await rationCode(ctx, proves, asker.id);
  const challengeId = randomId();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const ref = ctx.store.challenges.doc(derivedId(challengeId));
  await ref.set({
    proves,
    userId: asker.userId,
    codeHash: derivedId(challengeId, code),
    tries: 0,
    expireAt: Timestamp.fromDate(later(ctx.now(), LIFETIME)),
  });

  const t = wordsIn(language);
  const message = { key: ref.id, to, subject: t('code.subject'), body: t('code.body', { code }) };
  if (!(await attempt('sending a code', () => viaAdapter(ctx, channel, (sender) => sender.send(message))))) {
    await ref.delete();
    refuse('delivery_failed');
  }
  return { challengeId };
}

/** Gives what the code proves, and uses the challenge up. */
export async function answerChallenge(
  ctx: Context,
  answer: { challengeId: string; code: string },
  asker: Asker,
): Promise<string> {
  const ref = ctx.store.challenges.doc(derivedId(answer.challengeId));
  // A wrong try has to be saved, so it leaves the transaction as a result and not as a throw.
  const proved = await ctx.db.runTransaction(async (tx) => {
    const challenge = await read(ref, tx);
    if (challenge?.userId !== asker.userId || challenge.expireAt.toDate() <= ctx.now())
      refuse('code_expired');
    if (challenge.tries >= TRIES) refuse('code_locked');
    const counters = await wrongTryCounters(ctx, challenge.proves, asker.id, tx);
    if (challenge.codeHash !== derivedId(answer.challengeId, answer.code)) {
      tx.update(ref, { tries: challenge.tries + 1 });
      for (const counter of counters) tx.set(counter.ref, counter.oneMore, { merge: true });
      return null;
    }
    tx.delete(ref);
    return challenge.proves;
  });
  return proved ?? refuse('code_wrong');
}
