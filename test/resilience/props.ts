import { isRefusal } from '@domain/errors';
import { readQuery } from '@server/core/store';

export const BANK = { holder: 'Alexandra Legalname', account: 'DE89370400440532013000', currency: 'EUR' };

/** `ok`, or the code of the refusal. */
export const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => (isRefusal(error) ? error.code : Promise.reject(error)),
  );

export async function offerWith(agent, pointsCost, codes) {
  const offer = { partnerName: 'Sample Rail', pointsCost, valueMinor: 2_500, currency: 'EUR' };
  const { offerId } = await agent.call('createOffer', offer);
  await agent.call('addVoucherCodes', { offerId, codes });
  return offerId;
}

/** The kinds of notice that a person has had about a booking, in alphabetical order. */
export async function toldTo(world, { uid }, bookingId) {
  const notices = world.ctx.store.notices.where('userId', '==', uid).where('bookingId', '==', bookingId);
  return (await readQuery(notices)).map(({ kind }) => kind).sort();
}

/** Replaces some of the payment stand-in's calls, and gives a function that puts them back. */
export function alterPayments({ ctx }, changesTo) {
  const { payments } = ctx.ports;
  ctx.ports.payments = { ...payments, ...changesTo(payments) };
  return () => void (ctx.ports.payments = payments);
}

export const unreachable = () => Promise.reject(new Error('The processor cannot be reached'));
