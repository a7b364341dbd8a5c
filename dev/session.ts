import type { Context } from '@server/core/context';

/** Swaps a custom token for a session's tokens, as the app's Auth library does. */
export async function redeemToken(
  token: string,
): Promise<{ idToken: string; refreshToken: string; expiresIn: number }> {
  const reply = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=none`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token, returnSecureToken: true }),
    },
  );
  return reply.json();
}

/** The browser storage of someone who is signed in, which spares a trip through the sign-in screen. */
export async function storageOfSession(ctx: Context, uid: string, origin: string) {
  const { idToken, refreshToken, expiresIn } = await redeemToken(
    await ctx.auth.createCustomToken(uid, { epoch: 1 }),
  );
  const stsTokenManager = {
    accessToken: idToken,
    refreshToken,
    expirationTime: Date.now() + expiresIn * 1_000,
  };
  const items = {
    'firebase:authUser:none:porchlight': { uid, emailVerified: false, isAnonymous: false, stsTokenManager },
    session: { version: 1, state: { uid } },
  };
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: Object.entries(items).map(([name, value]) => ({ name, value: JSON.stringify(value) })),
      },
    ],
  };
}
