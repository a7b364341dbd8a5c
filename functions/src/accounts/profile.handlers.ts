import { refuse } from '@domain/errors';
import type { Handler } from '../core/callers';
import { signLink } from '../core/files';
import { derivedId } from '../core/ids';
import { need, read } from '../core/store';
import { replaceProfilePhoto } from '../media/photos';
import { answerChallenge, sendChallenge } from './challenges';

export const sendPhoneCode: Handler<'sendPhoneCode'> = async (ctx, { phone }, { uid }) => {
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  const parsed = parsePhoneNumberFromString(phone.normalize('NFKC').replace(/^00/, '+'));
  if (!parsed?.isValid()) refuse('phone_invalid');
  const { language } = await need(ctx.store.users.doc(uid));
  return sendChallenge(
    ctx,
    parsed.number,
    { id: uid, userId: uid },
    { channel: 'sms', to: parsed.number, language },
  );
};

export const confirmPhoneCode: Handler<'confirmPhoneCode'> = async (ctx, answer, { uid }) => {
  await ctx.store.users
    .doc(uid)
    .update({ phone: await answerChallenge(ctx, answer, { id: uid, userId: uid }) });
};

export const removePhone: Handler<'removePhone'> = async (ctx, _, { uid }) => {
  await ctx.store.users.doc(uid).update({ phone: null, 'settings.sms': false, 'settings.codesBySms': false });
};

export const removeProfilePhoto: Handler<'removeProfilePhoto'> = (ctx, _, { uid }) =>
  replaceProfilePhoto(ctx, uid, null);

export const getPayoutDetails: Handler<'getPayoutDetails'> = async (ctx, _, { uid }) => {
  const details = await read(ctx.store.payoutDetails.doc(uid));
  if (!details) return { masked: null };
  // The holder's legal name may not be the one they go by, so it is masked as well.
  return {
    masked: { holder: '••••', account: `•••• ${details.account.slice(-4)}`, currency: details.currency },
  };
};

export const setPayoutDetails: Handler<'setPayoutDetails'> = async (ctx, details, { uid }) => {
  const { isValidIBAN } = await import('ibantools');
  const typed = details.account
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^IBAN:?/, '')
    .trim();
  const compact = typed.replace(/[\s./-]/g, '');
  const isIban = /^[A-Z]{2}\d{2}/.test(compact);
  if (isIban ? !isValidIBAN(compact) : !/^[A-Z]{0,11}\d{6,34}$/.test(compact))
    refuse('payout_account_invalid');
  // Outside IBAN countries the gaps matter: they part the bank's number from the account's.
  await ctx.store.payoutDetails.doc(uid).set({ ...details, account: isIban ? compact : typed });
};

/** A device is stored under its token, so it belongs to one account at a time. */
export const registerDevice: Handler<'registerDevice'> = async (ctx, { token }, { uid }) => {
  await ctx.store.devices.doc(derivedId(token)).set({ userId: uid, token });
};

export const unregisterDevice: Handler<'unregisterDevice'> = async (ctx, { token }) => {
  await ctx.store.devices.doc(derivedId(token)).delete();
};

export const exportMyData: Handler<'exportMyData'> = async (ctx, _, member) => ({
  url: await signLink(ctx, member, '/account'),
});
