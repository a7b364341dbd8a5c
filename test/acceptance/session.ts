/** The browser storage of someone who is signed in, which spares each test a trip through the sign-in screen. */
export async function storageOfSession({ ctx }, uid, origin) {
  const token = await ctx.auth.createCustomToken(uid, { epoch: 1 });
  const reply = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=none`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token, returnSecureToken: true }),
    },
  );
  const { idToken, refreshToken, expiresIn } = await reply.json();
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
