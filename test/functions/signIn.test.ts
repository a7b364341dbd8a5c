import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getAuth,
  GoogleAuthProvider,
  linkWithCredential,
  signInAnonymously,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@domain/dates';
import { counterOf } from '@server/core/rateLimit';
import { dispatch } from '@server/dispatch';
import { connect } from '../../dev/servers/connect';
import { openStage, outcomesOf, refused } from './scene';

const PASSWORD = 'made-up password';
let world, email;

beforeEach(async () => {
  world = await openStage();
  // The Auth emulator sends every client to its default project, so the server has to look there too.
  const { user } = await signInAnonymously(newPhone());
  const { aud } = (await user.getIdTokenResult()).claims;
  await user.delete();
  world.ctx.auth = (await connect(aud)).auth;
  email = `${randomUUID()}@porchlight.test`;
});

function newPhone() {
  const auth = getAuth(initializeApp({ apiKey: 'emulator', projectId: world.projectId }, randomUUID()));
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  return auth;
}

const callWith = async ({ user }, operation, input = {}) =>
  dispatch(
    world.ctx,
    'api',
    { operation, input },
    { ip: 'phone', token: await world.ctx.auth.verifyIdToken(await user.getIdToken()) },
  );
const callFrom = (ip, operation, input) => dispatch(world.ctx, 'api', { operation, input }, { ip });
const sendFrom = (ip) => callFrom(ip, 'sendSignInCode', { email });
const askForCode = (typed = email) =>
  world.receiveCode(() => world.visitor.call('sendSignInCode', { email: typed }));
const confirm = (answer) => world.visitor.call('confirmSignInCode', answer);
const startSession = ({ token }) => signInWithCustomToken(newPhone(), token);
const signIn = async (typed) => startSession(await confirm(await askForCode(typed)));
const mistyped = (answer) => ({ ...answer, code: answer.code === '000000' ? '000001' : '000000' });
const viaGoogle = (claims = {}) =>
  signInWithCredential(
    newPhone(),
    GoogleAuthProvider.credential(
      JSON.stringify({ sub: randomUUID(), email, email_verified: true, ...claims }),
    ),
  );

describe('a code', () => {
  test('opens one account however the address is typed, in a session that outlives a refresh', async () => {
    const [first, second] = [await signIn(), await signIn(`  ${email.toUpperCase()} `)];
    expect(second.user).toMatchObject({ uid: first.user.uid, email: null });
    await first.user.getIdToken(true);
    expect(await callWith(first, 'getRewards')).toMatchObject({ balance: 0 });
    expect(await world.all('users')).toMatchObject([{ email, isHost: false, v: 1 }]);
  });

  test('is stored hashed, makes no account until it is answered, and may be pasted with a gap', async () => {
    const { challengeId, code } = await askForCode();
    expect(JSON.stringify(await world.all('challenges'))).not.toMatch(new RegExp(`"${code}"|${challengeId}`));
    expect(await world.all('users')).toEqual([]);
    expect(await confirm({ challengeId, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).toHaveProperty(
      'token',
    );
  });

  test('works once, also when it is sent twice at once', async () => {
    const answer = await askForCode();
    expect((await outcomesOf([confirm(answer), confirm(answer)])).sort()).toEqual(['code_expired', 'ok']);
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [await askForCode(), await askForCode()];
    world.advance(9 * MINUTE);
    await confirm(early);
    world.advance(MINUTE);
    await refused(confirm(late), 'code_expired');
  });

  test("locks after five wrong tries, and a stranger's tries are not the owner's", async () => {
    const [owners, strangers] = [await askForCode(), await askForCode()];
    for (let tries = 0; tries < 5; tries++) await refused(confirm(mistyped(strangers)), 'code_wrong');
    await refused(confirm(strangers), 'code_locked');
    for (let tries = 0; tries < 4; tries++) await refused(confirm(mistyped(owners)), 'code_wrong');
    expect(await confirm(owners)).toHaveProperty('token');
  });

  test('is rationed for each asker, so that a stranger who asks all day does not shut the owner out', async () => {
    for (const outcome of ['ok', 'ok', 'too_many_codes']) {
      for (let asked = 0; asked < 15; asked++)
        expect(await outcomesOf([sendFrom('stranger')])).toEqual([outcome]);
      await refused(sendFrom('stranger'), 'rate_limited', { perHour: 15 });
      world.advance(HOUR);
    }
    expect(await world.sentTo(email)).toHaveLength(30);
    expect(await confirm(await askForCode())).toHaveProperty('token');
  });

  test('counts the IPv6 networks of one site as one asker', async () => {
    for (let line = 0; line < 30; line++) await sendFrom(`2001:db8:7:${line}::/64`);
    await refused(sendFrom('2001:db8:7:ff::/64'), 'too_many_codes', { perDay: 30 });
    expect(await sendFrom('2001:db8:8:0::/64')).toHaveProperty('challengeId');
  });

  test('may be guessed at 15 times a day by a stranger, which does not shut the owner out', async () => {
    const guess = (answer) => callFrom('stranger', 'confirmSignInCode', answer);
    const answers = [];
    while (answers.length < 4) answers.push(await world.receiveCode(() => sendFrom('stranger')));
    for (let tries = 0; tries < 15; tries++) await refused(guess(mistyped(answers[tries % 4])), 'code_wrong');
    await refused(guess(answers[0]), 'too_many_codes', { perDay: 15 });
    await refused(sendFrom('stranger'), 'too_many_codes', { perDay: 15 });
    expect(await confirm(await askForCode())).toHaveProperty('token');
  });

  test.each([
    ['codes', 600],
    ['wrong codes', 300],
  ])(
    'is rationed for an address by its %s, %i a day, however many askers there are',
    async (what, perDay) => {
      await counterOf(world.ctx, DAY, what, email).ref.set({ count: perDay - 1 });
      await refused(confirm(mistyped(await askForCode())), 'code_wrong');
      await refused(sendFrom('one more'), 'too_many_codes', { perDay });
      world.advance(DAY);
      expect(await sendFrom('one more')).toHaveProperty('challengeId');
    },
  );

  test('is answered alike with and without an account', async () => {
    const member = await world.member();
    for (const address of [email, member.email])
      expect(await world.visitor.call('sendSignInCode', { email: address })).toEqual({
        challengeId: expect.stringMatching(/^\w{32}$/),
      });
  });

  test('that cannot be sent says why and leaves no challenge', async () => {
    await refused(askForCode('nobody at home'), 'invalid_input', { field: 'email' });
    world.ctx.ports.mail = { send: () => Promise.reject(new Error('down')) };
    await refused(askForCode(), 'delivery_failed');
    delete world.ctx.ports.mail;
    await refused(askForCode(), 'not_configured', { adapter: 'mail' });
    expect(await world.all('challenges')).toEqual([]);
  });

  test('goes to a verified phone in place of a shared mailbox, which then opens nothing', async () => {
    const member = await world.member('Sam', email);
    await refused(member.call('sendPhoneCode', { phone: '12345' }), 'phone_invalid');
    const proof = await world.receiveCode(() =>
      member.call('sendPhoneCode', { phone: '0049 151 2345 6789' }),
    );
    await refused(confirm(proof), 'code_expired');
    await refused((await world.member()).call('confirmPhoneCode', proof), 'code_expired');
    await member.call('confirmPhoneCode', proof);
    await world.ctx.store.users.doc(member.uid).update({ 'settings.codesBySms': true });

    expect((await signIn()).user.uid).toBe(member.uid);
    expect(await world.all('devOutbox')).toMatchObject([{ channel: 'sms', to: '+4915123456789' }]);
    await refused(callWith(await viaGoogle(), 'confirmSocialSignIn'), 'social_refused');

    await member.call('removePhone');
    await askForCode();
    expect(await world.all('devOutbox')).toMatchObject([{ channel: 'mail', to: email }]);
  });
});

describe('another way into Firebase Auth', () => {
  test("a password sign-up with someone's address neither reaches nor pre-empts their account", async () => {
    const squatter = await createUserWithEmailAndPassword(newPhone(), email, PASSWORD);
    const owner = await signIn();
    expect(owner.user.uid).not.toBe(squatter.user.uid);
    await refused(callWith(squatter, 'getRewards'), 'session_ended');
    await refused(callWith(squatter, 'confirmSocialSignIn'), 'social_refused');
    const social = await startSession(await callWith(await viaGoogle(), 'confirmSocialSignIn'));
    expect(social.user.uid).toBe(owner.user.uid);
  });

  test('a password added on a borrowed phone is no way back in', async () => {
    const { user } = await signIn();
    await linkWithCredential(user, EmailAuthProvider.credential(`other-${email}`, PASSWORD));
    const borrower = await signInWithEmailAndPassword(newPhone(), `other-${email}`, PASSWORD);
    expect(borrower.user.uid).toBe(user.uid);
    await refused(callWith(borrower, 'getRewards'), 'session_ended');
  });

  test('a Google sign-in is swapped for a session once, and leaves no address in Auth', async () => {
    const google = await viaGoogle();
    const token = await world.ctx.auth.verifyIdToken(await google.user.getIdToken());
    const swap = () =>
      dispatch(world.ctx, 'api', { operation: 'confirmSocialSignIn' }, { ip: 'phone', token });
    await refused(callWith(google, 'getRewards'), 'session_ended');
    expect(await callWith(await startSession(await swap()), 'getRewards')).toMatchObject({ balance: 0 });
    await refused(swap(), 'social_refused');
    expect((await world.ctx.auth.getUsers([{ email }])).users).toEqual([]);
  });

  test('an address that Google has not verified is refused, as is no sign-in at all', async () => {
    await refused(
      callWith(await viaGoogle({ email_verified: false }), 'confirmSocialSignIn'),
      'social_refused',
    );
    await refused(world.visitor.call('confirmSocialSignIn'), 'social_refused');
    expect(await world.all('users')).toEqual([]);
  });
});

test('signing out everywhere ends sessions, links and push at once', async () => {
  const [here, there] = [await signIn(), await signIn()];
  await callWith(there, 'registerDevice', { token: 'lost phone' });
  const { url } = await callWith(there, 'exportMyData');
  await callWith(here, 'signOutEverywhere');
  await there.user.getIdToken(true);
  await refused(callWith(there, 'getRewards'), 'session_ended');
  await refused(world.download(url), 'session_ended');
  expect(await world.all('devices')).toEqual([]);
  expect(await callWith(await signIn(), 'getRewards')).toMatchObject({ balance: 0 });
});

test('a suspended account cannot sign in until it is restored, and its old sessions stay ended', async () => {
  const [session, agent] = [await signIn(), await world.staff()];
  const suspend = (suspended) =>
    agent.call('setSuspended', { userId: session.user.uid, suspended, reason: 'Threats' });
  await suspend(true);
  await refused(signIn(), 'account_suspended');
  await suspend(false);
  await refused(callWith(session, 'getRewards'), 'session_ended');
  expect((await signIn()).user.uid).toBe(session.user.uid);
});
