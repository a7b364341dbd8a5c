import { refuse } from '@domain/errors';
import type { Handler } from '../core/callers';
import { requireAdapter } from '../core/context';
import { read } from '../core/store';
import { accountIdOf, deleteAuthUser, endSessions, startSession } from './accounts';
import { answerChallenge, sendChallenge } from './challenges';

export const sendSignInCode: Handler<'sendSignInCode'> = async (ctx, { email, language }, { ip }) => {
  requireAdapter(ctx, 'mail');
  // The same two reads with or without an account, so that the time taken does not tell.
  const user = await read(ctx.store.users.doc((await accountIdOf(ctx, email)) ?? 'nobody'));
  const phone = user?.settings.codesBySms ? user.phone : null;
  return sendChallenge(
    ctx,
    email,
    { id: ip, userId: null },
    { channel: phone ? 'sms' : 'mail', to: phone ?? email, language },
  );
};

export const confirmSignInCode: Handler<'confirmSignInCode'> = async (ctx, input, { ip }) =>
  startSession(ctx, await answerChallenge(ctx, input, { id: ip, userId: null }), input.language);

export const confirmSocialSignIn: Handler<'confirmSocialSignIn'> = async (ctx, { language }, { token }) => {
  if (token?.firebase.sign_in_provider !== 'google.com') refuse('social_refused');
  const [visitor] = (await ctx.auth.getUsers([{ uid: token.uid }])).users;
  await deleteAuthUser(ctx, token.uid);

  // Google's own word for the address counts. The Auth user's address can be set by whoever made that user.
  const email = visitor?.providerData
    .find(({ providerId }) => providerId === 'google.com')
    ?.email?.toLowerCase();
  if (!email || !token.email_verified || token.email?.toLowerCase() !== email) refuse('social_refused');

  // Someone who moved their codes to SMS shares that mailbox, and so its Google account too.
  const existing = await accountIdOf(ctx, email);
  const user = existing ? await read(ctx.store.users.doc(existing)) : undefined;
  if (user?.phone && user.settings.codesBySms) refuse('social_refused');
  return startSession(ctx, email, language);
};

export const signOutEverywhere: Handler<'signOutEverywhere'> = (ctx, _, { uid }) => endSessions(ctx, uid);
