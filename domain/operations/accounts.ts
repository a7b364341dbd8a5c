import { z } from 'zod';
import { languages, type PayoutDetails } from '../accounts/user';
import type { Booking } from '../bookings/booking';
import { limits } from '../limits';
import type { Money } from '../money/currencies';
import { acts, reads } from './define';
import { currency, email, id, nothing, requiredText } from './fields';

const language = z.enum(languages).default('en');
const answer = z.object({
  challengeId: id,
  code: z
    .string()
    .max(40, { abort: true })
    .overwrite((code) => code.normalize('NFKC').replace(/\D/g, '')),
});
const device = z.object({ token: z.string().min(1).max(4_096) });

const payoutDetails = z.object({
  holder: requiredText(limits.shortText),
  account: requiredText(limits.name),
  currency,
});

export const accountOperations = {
  sendSignInCode: acts('anyone', 300, z.object({ email, language })).gives<{ challengeId: string }>(),
  confirmSignInCode: acts('anyone', 600, answer.extend({ language })).gives<{ token: string }>(),
  /** Swaps a Google sign-in for a session of the account with that address. */
  confirmSocialSignIn: acts('anyone', 300, z.object({ language })).gives<{ token: string }>(),
  signOutEverywhere: acts('member', 20, nothing).gives(),

  sendPhoneCode: acts('member', 6, z.object({ phone: requiredText(40) })).gives<{ challengeId: string }>(),
  confirmPhoneCode: acts('member', 40, answer).gives(),
  removePhone: acts('member', 20, nothing).gives(),
  removeProfilePhoto: acts('member', 30, nothing).gives(),

  getPayoutDetails: reads('member', nothing).gives<{ masked: PayoutDetails | null }>(),
  setPayoutDetails: acts('member', 20, payoutDetails).gives(),

  registerDevice: acts('member', 120, device).gives(),
  /** Knowing the token is enough, so a phone that was cleared offline can still do this later. */
  unregisterDevice: acts('anyone', 600, device).gives(),

  exportMyData: acts('member', 10, nothing).gives<{ url: string }>(),
  previewDeletion: reads('member', nothing).gives<{ blocking: Booking[]; points: number; unpaid: Money[] }>(),
  deleteAccount: acts('member', 20, nothing).gives(),
};
