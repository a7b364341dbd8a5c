import { randomUUID } from 'node:crypto';
import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Profile } from '@domain/accounts/user';
import { nightsOf } from '@domain/bookings/stayRules';
import { makeQuote } from '@domain/money/quote';
import type { InputOf, OperationName, ResultOf } from '@domain/operations';
import { endpointOf } from '@domain/operations/endpoints';
import { ensureAccount } from '@server/accounts/accounts';
import type { Context } from '@server/core/context';
import { need } from '@server/core/store';
import { dispatch } from '@server/dispatch';

export async function signUp(ctx: Context, email: string, profile: Partial<Profile> = {}): Promise<string> {
  const uid = await ensureAccount(ctx, email, 'en');
  await ctx.store.users.doc(uid).set(profile, { merge: true });
  return uid;
}

/** Calls an operation as the callable would, for an account in its first session or, with null, a visitor. */
export function callAs<Name extends OperationName>(
  ctx: Context,
  uid: string | null,
  operation: Name,
  input: InputOf<Name>,
) {
  const token = uid ? ({ uid, epoch: 1 } as unknown as DecodedIdToken) : undefined;
  return dispatch(ctx, endpointOf(operation), { operation, input }, { ip: '127.0.0.1', token }) as Promise<
    ResultOf<Name>
  >;
}

type Order = InputOf<'bookStay'>;
export type Wish = Pick<Order, 'listingId' | 'checkIn' | 'checkOut'> & Partial<Order>;

/** Fills an order in as checkout would, with the total that the guest would have seen. */
export async function orderFor(ctx: Context, uid: string, wish: Wish): Promise<Order> {
  const { guests = 1, redeemPoints } = wish;
  const points =
    redeemPoints === true ? (await need(ctx.store.users.doc(uid))).pointsBalance : redeemPoints || 0;
  const quote = makeQuote(
    await need(ctx.store.hostListings.doc(wish.listingId)),
    Math.max(0, nightsOf(wish)),
    guests,
    points,
  );
  return {
    guests,
    expectedTotal: quote.total,
    payment: { method: 'card', token: 'test-ok' },
    requestId: randomUUID(),
    ...wish,
  };
}

export const bookAs = async (ctx: Context, uid: string, wish: Wish) =>
  (await callAs(ctx, uid, 'bookStay', await orderFor(ctx, uid, wish))).booking;
