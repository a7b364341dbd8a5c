import { codeSentTo, expect, functionsUrl, test } from './fixtures';

const post = async (url, body, headers = {}) =>
  (
    await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    })
  ).json();

const callApi = (operation, input, idToken = undefined) =>
  post(
    `${functionsUrl}/api`,
    { data: { operation, input } },
    idToken && { Authorization: `Bearer ${idToken}` },
  );

async function idTokenFor(world, email) {
  const { challengeId } = (await callApi('sendSignInCode', { email })).result;
  const { token } = (
    await callApi('confirmSignInCode', { challengeId, code: await codeSentTo(world, email) })
  ).result;
  const auth = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  return (await post(`${auth}/accounts:signInWithCustomToken?key=none`, { token, returnSecureToken: true }))
    .idToken;
}

test('fifty simultaneous bookings of the same dates give one booking, one charge and 49 refusals', async ({
  world,
  cast: { host },
}) => {
  const listingId = await host.publish({ nightlyPrice: '123.45' });
  const attempts = [];
  for (let count = 0; count < 50; count += 1) {
    const guest = await world.member();
    attempts.push([await guest.order(listingId, world.dates(30)), await idTokenFor(world, guest.email)]);
  }
  const replies = await Promise.all(attempts.map(([order, idToken]) => callApi('bookStay', order, idToken)));

  expect(replies.map(({ result, error }) => result?.booking.status ?? error.details.code).sort()).toEqual([
    'confirmed',
    ...Array(49).fill('dates_taken'),
  ]);
  const charges = await world.ctx.db
    .collection('devPayments')
    .where('record.amount', '==', attempts[0][0].expectedTotal)
    .get();
  expect(charges.docs.map((doc) => doc.get('record.status'))).toEqual(['captured']);
});

test('a published photo may be cached; an invoice may not, and needs its token', async ({
  world,
  cast: { guest, listingId },
}) => {
  const booking = await guest.book(listingId, world.dates(30));
  const { pdfUrl } = await guest
    .call('listInvoices', { bookingId: booking.id })
    .then(() => guest.call('openInvoice', { invoiceId: booking.id }));
  const file = (path) => fetch(`${functionsUrl}/files${path}`);
  expect((await file(`/photos/${booking.stay.cover}/card`)).headers.get('cache-control')).toMatch(/^public/);
  expect((await file(pdfUrl)).headers.get('cache-control')).toBe('private, no-store');
  expect((await file(pdfUrl.split('?')[0])).status).toBe(404);
});
