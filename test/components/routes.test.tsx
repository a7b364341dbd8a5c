import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { refreshAnswers } from '@/services/cache.service';
import { fire, launch, launchAsVisitor, runtime, t, tap, wait } from './support/app';
import { phone } from './support/phone';
import { firebase, inputsOf, server } from './support/server';

const LOFT = 'Loft by the canal';

/** For each file under app/(main): a link that leads to it, and something that only its real content shows. */
const routes = {
  index: ['/', 'Open all night'],
  search: ['/search?lat=52.52&lng=13.405&km=15', LOFT],
  saved: ['/saved', LOFT],
  rewards: ['/rewards', /Corner Bookshop/],
  notices: ['/notices', new RegExp(LOFT)],
  'sign-in': ['/sign-in', t('signIn.google'), launchAsVisitor],
  'stays/[id]/index': ['/stays/loft', /Robin/],
  'stays/[id]/checkout': ['/stays/loft/checkout?checkIn=2027-06-20&checkOut=2027-06-23', 'Pay $336'],
  'trips/index': ['/trips', LOFT],
  'trips/[id]/index': ['/trips/trip1', 'Uferweg 7, Berlin'],
  'trips/[id]/confirmation': ['/trips/trip1/confirmation', t('confirmation.booked')],
  'invoices/[id]': ['/invoices/invoice1', 'INV-1'],
  'inbox/index': ['/inbox', /The key is under the mat/],
  'inbox/[id]': ['/inbox/thread1', 'The key is under the mat.'],
  'host/index': ['/host', 'live listing'],
  'host/reservations': ['/host/reservations', /Robin/],
  'host/earnings': ['/host/earnings', LOFT],
  'host/listings/index': ['/host/listings', LOFT],
  'host/listings/[id]/index': ['/host/listings/loft', t('editor.kind')],
  'host/listings/[id]/calendar': ['/host/listings/loft/calendar', 'June 2027'],
  'profile/index': ['/profile', 'sam@example.com'],
  'profile/privacy': ['/profile/privacy', t('lock.usePin')],
  'profile/notifications': ['/profile/notifications', t('notifications.preview')],
  'profile/visibility': ['/profile/visibility', t('audiences.everyone.text')],
  'profile/delete': ['/profile/delete', t('deletion.what')],
  '[...unknown]': ['/no/such/page', t('deadEnd.unknown')],
};

test('every route has a row', () => {
  const files = readdirSync('app', { recursive: true })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(files.sort()).toEqual(
    Object.keys(routes)
      .map((route) => `(main)/${route}.tsx`)
      .sort(),
  );
});

test.each(Object.entries(routes))('%s shows its content', async (route, [link, content, start = launch]) => {
  await start(link);
  expect(screen).toHaveSegments(['(main)', ...route.split('/').filter((part) => part !== 'index')]);
  expect(screen.getAllByText(content)[0]).toBeVisible();
});

test('every step of the listing editor draws', async () => {
  await launch('/host/listings/loft');
  for (const heading of [
    'editor.where',
    'editor.capacity',
    'editor.amenities',
    'photos.title',
    'editor.describe',
    'editor.price',
    'editor.hold',
    'sync.title',
  ]) {
    await tap(t('editor.next'));
    expect(screen.getByText(t(heading))).toBeVisible();
  }
});

test('a list that is still loading when something changes ends up showing the change', async () => {
  const before = server.answers.listMyListings;
  server.answers.listMyListings = () => new Promise((resolve) => setTimeout(resolve, 2_000, before));
  await launch('/host/listings');
  server.answers.listMyListings = { ...before, items: [{ ...before.items[0], status: 'paused' }] };
  void refreshAnswers();
  await wait(3_000);
  expect(screen.getByText(t('listingStatuses.paused'))).toBeVisible();
});

describe('the way back', () => {
  test('from a screen that a link opened is its parent', async () => {
    await launch('/trips/trip1');
    await tap(t('common.back'));
    expect(screen).toHavePathname('/trips');
  });

  test('from an unknown link is the start', async () => {
    await launch('/no/such/page');
    await tap(t('deadEnd.home'));
    expect(screen.getByText(t('explore.greeting'))).toBeVisible();
  });

  test('from a screen that crashes every time is the start', async () => {
    server.answers.getBooking = { booking: {} };
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launch('/trips/trip1');
    logged.mockRestore();
    expect(screen.getByText(t('deadEnd.crashed'))).toBeVisible();
    await tap(t('deadEnd.home'));
    expect(screen.getByText(t('explore.greeting'))).toBeVisible();
  });
});

describe('booking', () => {
  const day = (number) => new RegExp(`June ${number}, 2027`);
  const [CHECKOUT] = routes['stays/[id]/checkout'];

  test('with 14 June taken, the picker refuses 12 to 16 June and allows 12 to 14', async () => {
    await launch('/stays/loft');
    expect(screen.getByRole('button', { name: day(14) })).toBeDisabled();
    await tap(day(12));
    expect(screen.getByRole('button', { name: day(16) })).toBeDisabled();
    await tap(day(16));
    expect(screen.getByText(t('dates.pickCheckOut'))).toBeVisible();
    await tap(day(14));
    expect(screen.getByText('Jun 12 – Jun 14, 2027 · 2 nights')).toBeVisible();
  });

  test('Apple Pay is not offered where it is not available', async () => {
    await launch(CHECKOUT);
    expect(screen.getByLabelText(t('card.number'))).toBeVisible();
    expect(screen.queryByText('Apple Pay')).toBeNull();
  });

  test('Apple Pay pays under the neutral name, and closing its sheet books nothing', async () => {
    phone.applePay = true;
    await launch(CHECKOUT);
    await fire(screen.getByText('Apple Pay'), 'press');
    runtime.cards.askApplePay.mockResolvedValueOnce(null);
    await tap('Pay $336');
    expect(inputsOf('bookStay')).toEqual([]);

    await tap('Pay $336');
    expect(runtime.cards.askApplePay).toHaveBeenLastCalledWith(
      { amount: 336_00, currency: 'USD' },
      'Travel accommodation',
    );
    expect(inputsOf('bookStay')).toMatchObject([{ payment: { method: 'apple_pay', token: 'apple-token' } }]);
    expect(screen.getByText(t('confirmation.booked'))).toBeVisible();
  });
});

describe('signing in with Google', () => {
  test('swaps the code for a token, with the verifier that fits the challenge', async () => {
    let asked;
    openAuthSessionAsync.mockImplementationOnce(async (url, back) => {
      asked = Object.fromEntries(new URL(url).searchParams);
      return { type: 'success', url: `${back}?code=one-time&state=${asked.state}` };
    });
    await launchAsVisitor('/sign-in?next=/trips');
    await tap(t('signIn.google'));

    const { code_verifier, ...sent } = Object.fromEntries(new URLSearchParams(fetch.mock.calls[0][1].body));
    expect(asked).toMatchObject({
      response_type: 'code',
      scope: 'openid email',
      code_challenge: createHash('sha256').update(code_verifier).digest('base64url'),
    });
    expect(sent).toEqual({
      grant_type: 'authorization_code',
      client_id: 'client',
      code: 'one-time',
      redirect_uri: 'app.porchlight.stays:/sign-in',
    });
    expect(firebase.signInWithCredential).toHaveBeenCalledWith(expect.anything(), { idToken: 'id-token' });
    expect(screen.getByText(LOFT)).toBeVisible();
  });

  test.each([
    ['the person backs out', { type: 'cancel' }],
    [
      'the answer is to another request',
      { type: 'success', url: 'app.porchlight.stays:/sign-in?code=a&state=b' },
    ],
  ])('says that it failed when %s', async (_, answer) => {
    openAuthSessionAsync.mockResolvedValueOnce(answer);
    await launchAsVisitor('/sign-in');
    await tap(t('signIn.google'));
    expect(screen.getByText(t('errors.social_refused'))).toBeVisible();
    expect(fetch).not.toHaveBeenCalled();
  });
});
