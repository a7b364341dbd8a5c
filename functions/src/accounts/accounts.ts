import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { defaultSettings, type Language } from '@domain/accounts/user';
import { admit } from '../core/callers';
import { stamp, type Context } from '../core/context';
import { derivedId, randomId } from '../core/ids';
import { need, read } from '../core/store';

export const addressRef = (ctx: Context, email: string) => ctx.store.signInAddresses.doc(derivedId(email));

export const accountIdOf = async (ctx: Context, email: string, tx?: Transaction) =>
  (await read(addressRef(ctx, email), tx))?.userId;

/**
 * The account for a proved address, made if there is none. Firebase Auth never learns the address, so an Auth
 * user that someone made with it by another route has nothing to do with this account.
 */
export const ensureAccount = (ctx: Context, email: string, language: Language): Promise<string> =>
  ctx.db.runTransaction(async (tx) => {
    const existing = await accountIdOf(ctx, email, tx);
    if (existing) return existing;
    const id = randomId();
    tx.create(addressRef(ctx, email), { userId: id });
    tx.create(ctx.store.access.doc(id), { status: 'active', staff: false, epoch: 1, mutedUntil: 0 });
    tx.create(ctx.store.users.doc(id), {
      id,
      email,
      language,
      displayName: '',
      pronouns: '',
      phone: null,
      photoUrl: null,
      settings: defaultSettings,
      noticesSeenAt: '',
      createdAt: stamp(ctx),
      isHost: false,
      pledgedAt: null,
      pointsBalance: 0,
      privateTrips: {},
      deletionRequestedAt: null,
    });
    return id;
  });

export async function startSession(
  ctx: Context,
  email: string,
  language: Language,
): Promise<{ token: string }> {
  const uid = await ensureAccount(ctx, email, language);
  const access = await need(ctx.store.access.doc(uid));
  return { token: await ctx.auth.createCustomToken(uid, { epoch: admit(access, access.epoch).epoch }) };
}

export async function endSessions(ctx: Context, uid: string): Promise<void> {
  const batch = ctx.db.batch().update(ctx.store.access.doc(uid), { epoch: FieldValue.increment(1) });
  for (const device of (await ctx.store.devices.where('userId', '==', uid).get()).docs)
    batch.delete(device.ref);
  await batch.commit();
}

/** `deleteUsers` would pass over a missing user by itself, but Firebase allows a project one such call a second. */
export const deleteAuthUser = (ctx: Context, uid: string): Promise<void> =>
  ctx.auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });

export async function activeStaffIds(ctx: Context): Promise<string[]> {
  const { docs } = await ctx.store.access.where('staff', '==', true).get();
  return docs.filter((doc) => doc.data().status === 'active').map(({ id }) => id);
}
