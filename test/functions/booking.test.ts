import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DAY } from '@domain/dates';
import { card, june, juneNights, openScene, refused } from './scene';

let scene, host, guest, listingId;
beforeEach(async () => void ({ host, guest, listingId } = scene = await openScene()));
afterEach(() => scene.expectSound());

const cancel = (who, booking, terms = {}) => who.call('cancelBooking', { bookingId: booking.id, ...terms });

describe('booking', () => {
  test('confirms, captures under a neutral name and takes the nights', async () => {
    const booking = await scene.book({ guests: 2 });
    expect(booking).toMatchObject({
      ...june(12, 15),
      status: 'confirmed',
      nights: 3,
      subtotal: 300_00,
      serviceFee: 36_00,
      total: 356_00,
      ngoAmount: 3_60,
      freeCancellationUntil: '2027-06-05T22:00:00.000Z',
    });
    expect(await scene.chargeOf(booking)).toMatchObject({
      status: 'captured',
      amount: 356_00,
      currency: 'EUR',
      descriptor: 'Travel accommodation',
    });
    expect((await guest.call('listTrips', { group: 'upcoming' })).items).toEqual([booking]);
    expect(await scene.search(june(14, 16))).toEqual([]);
    await scene.book(june(15, 16));
    expect(await scene.taken()).toEqual([juneNights(12, 16)]);
  });

  test('refuses each kind of bad order by name, holding and charging nothing', async () => {
    await host.call('setNights', { listingId, ...juneNights(24, 25), blocked: true });
    const order = await guest.order(listingId, june(12, 15));
    const faults = [
      [{ checkIn: '2027-06-31' }, 'dates_invalid'],
      [june(15, 12), 'dates_invalid'],
      [{ checkIn: '2027-05-31' }, 'dates_past'],
      [{ checkIn: '2029-06-02', checkOut: '2029-06-05' }, 'dates_too_far'],
      [{ checkOut: '2027-07-13' }, 'stay_too_long', { count: 30 }],
      [june(22, 26), 'dates_taken'],
      [{ guests: 5 }, 'too_many_guests', { count: 4 }],
      [{ guests: 1.5 }, 'invalid_input', { field: 'guests' }],
      [{ expectedTotal: 1 }, 'price_changed', { quote: { total: 356_00 } }],
      [{ redeemPoints: 100 }, 'points_too_few'],
      [{ note: 'x'.repeat(2_001) }, 'invalid_input', { field: 'note', limit: 2_000 }],
      [{ listingId: 'nowhere' }, 'listing_unavailable'],
      [{ listingId: 'a/b/c' }, 'invalid_input', { field: 'listingId' }],
    ];
    for (const [change, code, facts] of faults)
      await refused(guest.call('bookStay', { ...order, ...change }), code, facts);
    await refused(host.call('bookStay', order), 'own_listing');
    await refused(scene.visitor.call('bookStay', order), 'sign_in_required');
    expect([...(await scene.all('holds')), ...(await scene.all('devPayments'))]).toEqual([]);
    expect(await scene.taken()).toEqual([juneNights(24, 25)]);
  });

  test('a card that is declined or fails on capture gives the dates and the points back', async () => {
    await guest.givePoints(5_000);
    for (const token of ['test-declined', 'test-capture-fails'])
      await refused(scene.book({ ...card(token), redeemPoints: true }), 'payment_failed');
    expect([await scene.all('bookings'), await scene.taken(), await guest.points()]).toEqual([[], [], 5_000]);
  });

  test('without a payment adapter nothing is booked or cancelled', async () => {
    const booking = await scene.book();
    const { payments } = scene.ctx.ports;
    delete scene.ctx.ports.payments;
    await refused(scene.book(june(20, 22)), 'not_configured', { adapter: 'payments' });
    await refused(cancel(guest, booking), 'not_configured', { adapter: 'payments' });
    scene.ctx.ports.payments = payments;
    expect([await scene.all('holds'), await scene.taken()]).toEqual([[], [juneNights(12, 15)]]);
  });

  test('a double tap or a repeat makes one booking and one capture', async () => {
    const order = await guest.order(listingId, june(12, 15));
    const [first, second] = await Promise.all([guest.call('bookStay', order), guest.call('bookStay', order)]);
    expect([second, await guest.call('bookStay', order)]).toEqual([first, first]);
    await refused(guest.call('bookStay', { ...order, ...june(20, 23) }), 'request_reused');
    expect(await scene.all('devPayments')).toHaveLength(1);
  });

  test('a new price stops a checkout under way and leaves a booking as it was', async () => {
    const [booking, order] = [await scene.book(), await guest.order(listingId, june(20, 23))];
    await host.edit(listingId, { nightlyPrice: '150', title: 'Dearer loft' });
    await host.call('publishListing', { listingId });
    await refused(guest.call('bookStay', order), 'price_changed', { quote: { total: 524_00 } });
    expect((await scene.view(booking)).booking).toEqual(booking);
  });

  test("today is the listing's today, and the charge is in its currency", async () => {
    const losAngeles = await host.publish({
      countryCode: 'US',
      pin: { lat: 34.09, lng: -118.36 },
      sameDayCutoff: 22,
    });
    const tokyo = await host.publish({
      countryCode: 'JP',
      pin: { lat: 35.69, lng: 139.7 },
      currency: 'JPY',
      nightlyPrice: '10,505',
      cleaningFee: '',
    });
    scene.setTime('2027-06-10T02:00:00Z');
    expect(await guest.book(losAngeles, june(9, 11))).toMatchObject({
      status: 'confirmed',
      checkIn: '2027-06-09',
    });
    await refused(guest.book(tokyo, june(9, 11)), 'dates_past');
    expect(await scene.chargeOf(await guest.book(tokyo, june(12, 15)))).toMatchObject({
      amount: 35_297,
      currency: 'JPY',
    });
  });

  test('a clock change moves neither the nights nor the hour of arrival', async () => {
    expect(await scene.book({ checkIn: '2027-10-31', checkOut: '2027-11-03' })).toMatchObject({
      nights: 3,
      arrivesAt: '2027-10-31T14:00:00.000Z',
    });
  });
});

describe('the address', () => {
  test("shows from confirmation until the stay ends, with the host's latest notes", async () => {
    const booking = await scene.book();
    await host.edit(listingId, { arrivalNotes: 'The code is now 0815' });
    await host.call('publishListing', { listingId });
    scene.setTime('2027-06-15T21:55:00Z');
    expect((await scene.view(booking)).arrival).toEqual({
      address: 'Hidden Lane 7, 10999 Berlin',
      lat: 52.496123,
      lng: 13.422456,
      arrivalNotes: 'The code is now 0815',
    });
    scene.setTime('2027-06-15T22:00:00Z');
    expect((await scene.view(booking)).arrival).toBeNull();
  });

  test('can be held back until free cancellation ends', async () => {
    const booking = await guest.book(await host.publish({ holdAddress: true }), june(12, 15));
    expect((await scene.view(booking)).arrival).toBeNull();
    scene.setTime(booking.freeCancellationUntil);
    expect((await scene.view(booking)).arrival).toMatchObject({ lat: 52.496123 });
  });

  test('cannot be collected: after three cancellations a guest sends requests for 30 days', async () => {
    for (let round = 0; round < 3; round++) await cancel(guest, await scene.book());
    const vetted = await scene.book();
    expect(await scene.view(vetted)).toMatchObject({ booking: { status: 'requested' }, arrival: null });
    expect((await guest.call('getStay', { listingId })).listing.instantBook).toBe(false);
    await cancel(guest, vetted);
    scene.advance(30 * DAY);
    expect((await scene.book(scene.dates(10))).status).toBe('confirmed');
  });
});

describe('cancelling', () => {
  test.each([
    ['2027-06-05T21:55:00Z', { amount: 206_00, points: 15_000 }, 'refunded'],
    ['2027-06-05T22:00:00Z', { amount: 75_00, points: 7_500 }, 'captured'],
    ['2027-06-12T21:55:00Z', { amount: 75_00, points: 7_500 }, 'captured'],
  ])('by the guest at %s returns %j, once, and frees the nights', async (moment, refund, status) => {
    await guest.givePoints(15_000);
    const booking = await scene.book({ redeemPoints: true });
    scene.setTime(moment);
    expect(await cancel(guest, booking)).toMatchObject({ booking: { status: 'cancelled' }, refund });
    await refused(cancel(guest, booking), 'already_cancelled');
    expect(await scene.chargeOf(booking)).toMatchObject({ status, refunded: refund.amount });
    expect([await scene.taken(), (await scene.view(booking)).arrival]).toEqual([[], null]);
    await scene.skipTo(booking.endsAt);
    expect(await guest.points()).toBe(refund.points);
  });

  test('asks again once the deadline has passed, and is closed after the check-in day', async () => {
    const booking = await scene.book();
    await refused(cancel(await scene.member(), booking), 'not_found');
    scene.setTime(booking.freeCancellationUntil);
    await refused(
      cancel(guest, booking, { expectedRefund: { amount: 356_00, points: 0 } }),
      'refund_changed',
      { refund: { amount: 150_00, points: 0 } },
    );
    scene.setTime('2027-06-12T22:00:00Z');
    await refused(cancel(guest, booking), 'cancel_too_late');
    expect((await scene.view(booking)).booking).toEqual(booking);
  });

  test('shows a refund that the processor failed as pending, until a job gets it through', async () => {
    const booking = await scene.book();
    const { payments } = scene.ctx.ports;
    scene.ctx.ports.payments = { ...payments, refund: () => Promise.reject(new Error('down')) };
    expect((await cancel(guest, booking)).booking.refunds).toMatchObject([
      { status: 'pending', amount: 356_00 },
    ]);
    scene.ctx.ports.payments = payments;
    await scene.skipTo('2027-06-01T11:00:00Z');
    expect((await scene.view(booking)).booking).toMatchObject({
      paymentStatus: 'refunded',
      refunds: [{ status: 'done' }],
    });
  });

  test('by the host needs a reason, returns everything, keeps the nights shut and is counted', async () => {
    const booking = await scene.book(june(5, 8));
    await refused(cancel(host, booking, { reason: ' ' }), 'invalid_input', { field: 'reason' });
    await cancel(host, booking, { reason: 'A pipe burst' });
    expect((await scene.view(booking)).booking).toMatchObject({
      cancelReason: 'A pipe burst',
      refunds: [{ amount: 356_00 }],
    });
    await refused(
      host.call('setNights', { listingId, ...juneNights(5, 8), blocked: false }),
      'nights_booked',
    );
    await refused(scene.book(june(5, 8)), 'dates_taken');
    expect((await guest.call('getStay', { listingId })).listing.hostCancellations).toBe(1);
  });
});
