import { redeemToken } from '../../dev/session';
import { codeSentTo, expect, functionsUrl, test } from './fixtures';

async function callApi(operation, input, idToken = undefined) {
  const reply = await fetch(`${functionsUrl}/api`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data: { operation, input } }),
  });
  return reply.json();
}

async function idTokenFor(world, email) {
  const { challengeId } = (await callApi('sendSignInCode', { email })).result;
  const { token } = (
    await callApi('confirmSignInCode', { challengeId, code: await codeSentTo(world, email) })
  ).result;
  return (await redeemToken(token)).idToken;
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
