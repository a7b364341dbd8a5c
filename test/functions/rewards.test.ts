import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { bankAccount, june, offerVouchers, openScene, outcomesOf, refund, refused } from './scene';

let scene, host, guest, agent;
beforeEach(async () => {
  ({ host, guest } = scene = await openScene({ title: '=HYPERLINK("x"), loft' }));
  agent = await scene.staff();
});
afterEach(() => scene.expectSound());

const euros = (amount) => ({ amount, currency: 'EUR' });

describe('points', () => {
  const redeem = (offerId, requestId = randomUUID()) => guest.call('redeemVoucher', { offerId, requestId });
  const cashIn = (points, requestId = randomUUID()) => guest.call('redeemCashback', { points, requestId });

  test('are awarded once, when the check-out day has ended there, as one tripled line', async () => {
    const booking = await scene.book();
    await scene.skipTo('2027-06-15T21:55:00Z');
    expect(await guest.call('getRewards')).toEqual({
      balance: 0,
      toCome: [{ bookingId: booking.id, points: 900 }],
      givenByMe: [],
      givenByAll: [],
    });
    await scene.skipTo('2027-06-15T22:00:00Z');
    await scene.runJobs();
    expect(await guest.call('getRewards')).toEqual({
      balance: 900,
      toCome: [],
      givenByMe: [euros(3_60)],
      givenByAll: [euros(3_60)],
    });
    expect(await scene.all('pointsEntries')).toMatchObject([
      { reason: 'earn', delta: 300 },
      { reason: 'earn_bonus', delta: 600 },
    ]);
    expect((await guest.call('listPoints')).items).toMatchObject([{ delta: 900, tripled: true }]);

    for (let entry = 0; entry < 19; entry++) await guest.givePoints(1);
    const { items, next } = await guest.call('listPoints');
    const lines = [...items, ...(await guest.call('listPoints', { cursor: next })).items];
    expect(lines.map(({ delta }) => delta)).toEqual([...Array(19).fill(1), 900]);
  });

  test('that were spent and then reversed leave a debt, and redeeming waits', async () => {
    const booking = await scene.book();
    await scene.skipTo(booking.endsAt);
    const offerId = await offerVouchers(agent, 800, ['A', 'B']);
    await redeem(offerId);
    await agent.call('cancelAsStaff', { bookingId: booking.id, reason: 'Never took place' });
    await scene.deliverEvents();
    expect(await guest.call('getRewards')).toMatchObject({ balance: -800, givenByAll: [] });
    await refused(redeem(offerId), 'points_too_few');
    expect(await scene.book({ ...june(20, 23), redeemPoints: true })).toMatchObject({
      pointsRedeemed: 0,
      total: 356_00,
    });
  });

  test('buy a code once, which only its owner sees', async () => {
    const [offerId, requestId] = [await offerVouchers(agent, 500, ['TRAIN-1', 'TRAIN-1']), randomUUID()];
    await guest.givePoints(1_200);
    const { voucher } = await redeem(offerId, requestId);
    expect(await redeem(offerId, requestId)).toEqual({ voucher });
    await refused(redeem(offerId), 'voucher_sold_out');
    expect(await agent.call('addVoucherCodes', { offerId, codes: ['TRAIN-1', 'TRAIN-2'] })).toEqual({
      added: 1,
    });
    expect(
      JSON.stringify([await host.call('listVoucherOffers'), await host.call('listMyVouchers')]),
    ).not.toContain('TRAIN-');
    await agent.call('setOfferActive', { offerId, active: false });
    await refused(redeem(offerId), 'voucher_sold_out');
    expect([(await guest.call('listMyVouchers')).items, await guest.points()]).toMatchObject([
      [{ code: 'TRAIN-1' }],
      700,
    ]);
  });

  test('become cashback from 5,000, once there is an account, which comes back masked', async () => {
    await guest.givePoints(6_000);
    await refused(cashIn(4_999), 'cashback_too_small', { minimum: 5_000 });
    await refused(cashIn(6_001), 'points_too_few');
    await refused(cashIn(5_000), 'payout_details_missing');
    await refused(
      guest.call('setPayoutDetails', { ...bankAccount, account: 'DE89370400440532013001' }),
      'payout_account_invalid',
    );
    await guest.call('setPayoutDetails', { ...bankAccount, account: 'iban: de89 3704 0044 0532 0130 00' });
    expect((await guest.call('getPayoutDetails')).masked).toEqual({
      holder: '••••',
      account: '•••• 3000',
      currency: 'EUR',
    });
    const requestId = randomUUID();
    expect(await cashIn(5_000, requestId)).toEqual(await cashIn(5_000, requestId));
    expect([(await guest.call('listMyCashback')).items, await guest.points()]).toMatchObject([
      [{ ...euros(50_00), status: 'due' }],
      1_000,
    ]);
  });

  test('are never spent twice by twenty redemptions at once, and no code is issued twice', async () => {
    const offerId = await offerVouchers(agent, 5_000, ['A', 'B']);
    await guest.call('setPayoutDetails', bankAccount);
    await guest.givePoints(15_000);
    const attempts = Array.from({ length: 20 }, (_, index) => {
      const requestId = randomUUID();
      return [
        () => redeem(offerId, requestId),
        () => cashIn(5_000, requestId),
        () => scene.book({ ...june(index + 2, index + 3), redeemPoints: 5_000, requestId }),
      ][index % 3];
    });
    const outcomes = await outcomesOf(attempts.map((attempt) => attempt()));
    for (const [index, attempt] of attempts.entries())
      if (outcomes[index] === 'busy') [outcomes[index]] = await outcomesOf([attempt()]);

    expect(outcomes.filter((code) => !['points_too_few', 'voucher_sold_out'].includes(code))).toEqual([
      'ok',
      'ok',
      'ok',
    ]);
    const codes = new Set((await guest.call('listMyVouchers')).items.map(({ code }) => code));
    expect([...codes, ...(await scene.all('payouts')), ...(await scene.all('bookings'))]).toHaveLength(3);
    expect(await guest.points()).toBe(0);
  });
});

describe('earnings', () => {
  const earned = async () =>
    (await host.call('getEarnings', { year: 2027 })).rows.map(({ month, expected, due, paid }) => [
      month,
      expected,
      due,
      paid,
    ]);
  const payouts = async (status) => (await agent.call('listPayouts', { status })).items;
  const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

  test('move from expected to due to paid, and a later refund is claimed back', async () => {
    const booking = await scene.book();
    await scene.deliverEvents();
    expect(await earned()).toEqual([['2027-06', 320_00, 0, 0]]);
    expect(await host.call('getHostSummary')).toMatchObject({
      liveListings: 1,
      months: [{ bookedNights: 3, occupancy: 0.1 }, { bookedNights: 0 }],
    });
    await scene.skipTo(booking.endsAt);
    const batch = { payoutIds: (await payouts('due')).map(({ id }) => id) };
    expect((await agent.call('exportPayouts', batch)).skipped).toBe(1);
    await agent.call('markPayoutsPaid', batch);
    expect(await earned()).toEqual([['2027-06', 0, 320_00, 0]]);

    await host.call('setPayoutDetails', { ...bankAccount, holder: '@SUM(A1)' });
    expect(rowsOf((await agent.call('exportPayouts', batch)).csv)).toEqual([
      { ...bankAccount, holder: "'@SUM(A1)", amount: '320', reference: expect.stringMatching(/^\w{10}$/) },
    ]);
    for (let click = 0; click < 2; click++) await agent.call('markPayoutsPaid', batch);
    expect((await agent.call('exportPayouts', batch)).skipped).toBe(1);

    await refund(agent, booking, 30_00, { fundedBy: 'platform' });
    await refund(agent, booking, 20_50);
    await scene.deliverEvents();
    expect(await earned()).toEqual([['2027-06', 0, -20_50, 320_00]]);
    const [{ id }] = await payouts('due');
    expect(rowsOf((await agent.call('exportPayouts', { payoutIds: [id] })).csv)).toMatchObject([
      { amount: '-20.5' },
    ]);
    expect(await agent.call('listDonations')).toMatchObject({ items: [euros(3_60)], totals: [euros(3_60)] });
  });

  test('keep the unrefunded part of a late cancellation, and export a title as text', async () => {
    for (const dates of [june(3, 6), june(20, 23)])
      await guest.call('cancelBooking', { bookingId: (await scene.book(dates)).id });
    await scene.deliverEvents();
    expect(await payouts('due')).toMatchObject([euros(170_00)]);
    const { text } = await scene.download((await host.call('exportEarnings', { year: 2027 })).url);
    expect(rowsOf(text)).toMatchObject([{ listing: `'=HYPERLINK("x"), loft`, due: '170' }]);
  });
});
