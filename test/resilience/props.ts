import sharp from 'sharp';
import { isRefusal } from '@domain/errors';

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

/** Replaces some of the payment stand-in's calls, and gives a function that puts them back. */
export function alterPayments({ ctx }, changesTo) {
  const { payments } = ctx.ports;
  ctx.ports.payments = { ...payments, ...changesTo(payments) };
  return () => void (ctx.ports.payments = payments);
}

export const unreachable = () => Promise.reject(new Error('The processor cannot be reached'));

export const FEED = [
  ...['BEGIN:VCALENDAR', 'VERSION:2.0', 'BEGIN:VEVENT', 'UID:1'],
  ...['DTSTART;VALUE=DATE:20310601', 'DTEND;VALUE=DATE:20310604', 'END:VEVENT', 'END:VCALENDAR'],
].join('\r\n');

export async function tinyPhoto() {
  const picture = sharp({ create: { width: 24, height: 16, channels: 3, background: 'teal' } });
  return (await picture.png().toBuffer()).toString('base64');
}
