import { randomUUID } from 'node:crypto';
import { describe, test } from 'vitest';
import { DAY } from '@domain/dates';
import { jobs } from '@server/background';
import { bookTrip, clearNotices, endOf, openScene, planTrip, sweepLater } from './faults/trip';
import { alterPayments, BANK, offerWith, outcomeOf, unreachable } from './props';

const submit = ({ guest, order }) => outcomeOf(guest.call('bookStay', order));
const accept = ({ host, bookingId }) => host.call('answerRequest', { bookingId, accept: true });
const losingReplies = ({ capture }) => ({
  capture: (key) => capture(key).then(unreachable),
  lookUp: unreachable,
});
const nothingLost = { onCard: 0, points: 20_000, nights: 'free' };

describe.concurrent('checkout', () => {
  test('a guest who was told to wait submits again, and is charged once', async ({ expect }) => {
    const trip = await planTrip(await openScene());
    const heal = alterPayments(trip.world, losingReplies);
    expect(await submit(trip)).toBe('payment_pending');
    heal();

    expect(await submit(trip)).toBe('ok');
    expect(await endOf(trip)).toMatchObject({ status: 'confirmed', onCard: 20_600, points: 5_000 });
    expect(await trip.world.findings()).toEqual([]);
  });

  test('an authorisation that lands hours after its hold was given up is voided', async ({ expect }) => {
    const trip = await planTrip(await openScene());
    const { world } = trip;
    const delayed = [];
    const heal = alterPayments(world, () => ({ authorize: (charge) => unreachable(delayed.push(charge)) }));
    expect(await submit(trip)).toBe('payment_pending');
    heal();
    for (let sweep = 0; sweep < 3; sweep += 1) await sweepLater(world);

    await world.ctx.ports.payments.authorize(delayed[0]);
    world.advance(DAY);
    await world.runJobs();
    expect(await endOf(trip)).toMatchObject({ ...nothingLost, status: null, guest: ['booking_failed'] });
    expect(await world.findings()).toEqual([]);
  });

  test('a guest is not told "you were not charged" until that is so', async ({ expect }) => {
    const trip = await planTrip(await openScene());
    const heal = alterPayments(trip.world, ({ lookUp }) => ({ capture: unreachable, void: lookUp }));
    await submit(trip);
    await sweepLater(trip.world);
    expect(await endOf(trip)).toMatchObject({ ...nothingLost, onCard: 'reserved', guest: [] });

    heal();
    await trip.world.ctx.ports.payments.capture(trip.bookingId);
    await sweepLater(trip.world);
    expect(await endOf(trip)).toMatchObject({ ...nothingLost, guest: ['booking_failed'] });
    expect(await trip.world.findings()).toEqual([]);
  });

  test.for(['the sweep', 'the guest'])(
    'a paid hold that %s reaches after check-in is refunded',
    async (who, { expect }) => {
      const trip = await planTrip(await openScene(), 1);
      const heal = alterPayments(trip.world, losingReplies);
      await submit(trip);
      heal();
      trip.world.advance(3 * DAY);

      if (who === 'the guest') expect(await submit(trip)).toBe('payment_failed');
      else await trip.world.runJobs();
      expect(await endOf(trip)).toMatchObject({ ...nothingLost, status: null, host: [] });
      expect(await trip.world.findings()).toEqual([]);
    },
  );

  test.for([
    ['the host deletes their account', ({ host }) => host.call('deleteAccount')],
    ['the guest deletes their account', ({ guest }) => guest.call('deleteAccount')],
    ['the sweep gives the hold up', ({ world }) => sweepLater(world)],
  ])('no charge stays if %s while the card is tried', async ([, meanwhile], { expect }) => {
    const trip = await planTrip(await openScene());
    alterPayments(trip.world, ({ authorize }) => ({
      authorize: (charge) => meanwhile(trip).then(() => authorize(charge)),
    }));

    expect(await submit(trip)).toBe('payment_failed');
    expect(await endOf(trip)).toMatchObject({ ...nothingLost, status: null });
    expect(await trip.world.findings()).toEqual([]);
  });

  test('a listing cannot be booked while its host is halfway through leaving', async ({ expect }) => {
    const trip = await planTrip(await openScene());
    await trip.world.ctx.store.access.doc(trip.host.uid).update({ status: 'deleted' });
    expect(await submit(trip)).toBe('listing_unavailable');
    expect(await trip.world.findings()).toEqual([]);
  });

  test('a declined submit gets the same answer after its hold has expired from the database', async ({
    expect,
  }) => {
    const trip = await planTrip(await openScene(), 20, {
      payment: { method: 'card', token: 'test-declined' },
    });
    expect(await submit(trip)).toBe('payment_failed');
    await trip.world.ctx.store.holds.doc(trip.bookingId).delete();
    expect(await submit(trip)).toBe('payment_failed');
    expect(await trip.world.findings()).toEqual([]);
  });
});

describe.concurrent('an accepted request whose capture is held up past check-in', () => {
  test.for([
    ['never reached the processor', () => ({ capture: unreachable }), 'declined', ['payment_failed']],
    ['was made unseen', losingReplies, 'cancelled', ['cancelled', 'refunded']],
  ])('costs the guest nothing if it %s', async ([, fault, status, guest], { expect }) => {
    const trip = await bookTrip(await openScene({ byRequest: true }), 1);
    const heal = alterPayments(trip.world, fault);
    expect((await accept(trip)).booking.status).toBe('requested');
    heal();
    trip.world.advance(3 * DAY);
    await trip.world.runJobs();

    expect(await endOf(trip)).toMatchObject({ ...nothingLost, status, guest, payouts: [] });
    expect(await trip.world.findings()).toEqual([]);
  });

  test('costs the guest nothing if it lands just before the void', async ({ expect }) => {
    const trip = await bookTrip(await openScene({ byRequest: true }), 1);
    alterPayments(trip.world, ({ capture }) => ({ capture: unreachable, void: capture }));
    await accept(trip);
    trip.world.advance(3 * DAY);
    await trip.world.runJobs();

    expect(await endOf(trip)).toMatchObject({ ...nothingLost, status: 'declined', papers: [] });
    expect(await trip.world.findings()).toEqual([]);
  });
});

describe.concurrent('refunds and redemptions', () => {
  test('a refund that the processor turns down stays pending, where staff see it', async ({ expect }) => {
    const trip = await bookTrip(await openScene());
    const { world, guest, agent, bookingId } = trip;
    await clearNotices(world);
    const heal = alterPayments(world, ({ lookUp }) => ({ refund: lookUp }));
    const { booking } = await guest.call('cancelBooking', { bookingId });
    expect(await jobs.sweepPayments.run(world.ctx)).toEqual({ done: 0, failed: 1 });
    await world.deliverEvents();
    expect(booking.refunds).toMatchObject([{ amount: 20_600, status: 'pending' }]);
    expect(await endOf(trip)).toMatchObject({ onCard: 20_600, papers: [20_600], guest: [] });
    expect((await agent.call('listStuckPayments')).bookings).toMatchObject([{ id: bookingId }]);

    heal();
    await world.runJobs();
    expect(await endOf(trip)).toMatchObject({
      ...nothingLost,
      papers: [20_600, -20_600],
      guest: ['refunded'],
    });
    expect(await world.findings()).toEqual([]);
  });

  test.for([
    ['host', 10_000],
    ['host', 20_600],
    ['guest', 10_000],
  ])(
    'the host is paid nothing when the %s cancels after the platform refunded %i',
    async ([role, amount], { expect }) => {
      const trip = await bookTrip(await openScene());
      const terms = { bookingId: trip.bookingId, reason: 'Building works' };
      await trip.agent.call('refundAsStaff', {
        ...terms,
        amount,
        fundedBy: 'platform',
        requestId: randomUUID(),
      });
      await trip[role].call('cancelBooking', terms);
      await trip.world.deliverEvents();

      expect(await endOf(trip)).toMatchObject({ onCard: 0, points: 20_000, payouts: [] });
      expect(await trip.world.findings()).toEqual([]);
    },
  );

  test('a request id that comes back with other terms is refused', async ({ expect }) => {
    const { world, guest, agent } = await planTrip(await openScene());
    const redeem = (name, terms) => outcomeOf(guest.call(name, { ...terms, requestId }));
    const requestId = randomUUID();
    await guest.call('setPayoutDetails', BANK);

    expect(await redeem('redeemCashback', { points: 5_000 })).toBe('ok');
    expect(await redeem('redeemCashback', { points: 6_000 })).toBe('request_reused');
    expect(await redeem('redeemVoucher', { offerId: await offerWith(agent, 100, ['A']) })).toBe('ok');
    expect(await redeem('redeemVoucher', { offerId: await offerWith(agent, 200, ['B']) })).toBe(
      'request_reused',
    );
    expect(await guest.points()).toBe(14_900);
    expect(await world.findings()).toEqual([]);
  });
});
