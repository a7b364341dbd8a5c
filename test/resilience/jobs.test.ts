import { describe, test } from 'vitest';
import { DAY } from '@domain/dates';
import { jobs, triggers } from '@server/background';
import { sweep } from '@server/core/paging';
import { messagesOf, readQuery } from '@server/core/store';
import { openWorld } from '../support/world';
import { runWithFault } from './faults/inject';
import { bookTrip, clearNotices, endOf, endsOf, openScene } from './faults/trip';
import { alterPayments, unreachable } from './props';
import { openSample } from './sample/open';

async function bookSeveral(count, terms) {
  const scene = await openScene(terms);
  const trips = [];
  for (let index = 0; index < count; index += 1) trips.push(await bookTrip(scene, 10 + 3 * index));
  await clearNotices(scene.world);
  return { ...scene, trips };
}

const SAMPLE_CASHBACK = 5_000;
const completedOnce = { status: 'completed', points: 5_900, payouts: [32_000], guest: ['review'] };

describe.concurrent('triggers', () => {
  test('delivered backwards and twice, they count once and say nothing that is no longer true', async ({
    expect,
  }) => {
    const trip = await bookTrip(await openScene({ byRequest: true }));
    const { world, guest, host, bookingId } = trip;
    await host.call('answerRequest', { bookingId, accept: true });
    await guest.call('cancelBooking', { bookingId });

    const deliver = (number) => triggers.onBookingEvent.run(world.ctx, { id: `${bookingId}_${number}` });
    await Promise.all([deliver(4), deliver(4)]);
    for (const number of [3, 2, 1, 1, 2, 3]) await deliver(number);

    expect(await endOf(trip)).toMatchObject({
      papers: [20_600, -20_600],
      payouts: [],
      guest: ['refunded'],
      host: ['cancelled'],
      mails: 1,
    });
    const lines = await readQuery(messagesOf(world.ctx.store, bookingId).orderBy('sentAt'));
    expect(lines.map(({ event }) => event)).toEqual(['requested', 'accepted', 'guest_cancelled', 'refunded']);
    expect(await world.findings()).toEqual([]);
  });

  test('an event that cannot be invoiced still notifies, and is reported until it can be', async ({
    expect,
  }) => {
    const trip = await bookTrip(await openScene());
    const { world, bookingId } = trip;
    const unreadable = world.ctx.db.doc(`invoices/${bookingId}`);
    await unreadable.set({ v: 99 });
    for (let run = 0; run < 3; run += 1) await world.deliverEvents();
    expect(await world.findings()).toEqual([
      { invariant: 'split', subjectId: bookingId, problem: 'event_stuck' },
    ]);

    await unreadable.delete();
    expect(await endOf(trip)).toMatchObject({ papers: [], guest: ['booking_confirmed'] });
    await world.deliverEvents();
    expect(await endOf(trip)).toMatchObject({ papers: [20_600], guest: ['booking_confirmed'], mails: 1 });
    expect(await world.findings()).toEqual([]);
  });
});

describe.concurrent('jobs', () => {
  test('after three skipped days, overlapping runs of every job catch up and do nothing twice', async ({
    expect,
  }) => {
    const { world, ids, guest, host } = await openSample();
    const stay = await guest.book(ids.listing, world.dates(0, 1));
    await clearNotices(world);
    world.advance(3 * DAY);
    await Promise.all([...Object.values(jobs), ...Object.values(jobs)].map((job) => job.run(world.ctx)));
    await world.runJobs();

    const endIn = (listingId, bookingId) => endOf({ world, guest, host, listingId, bookingId });
    expect(await endIn(ids.listing, stay.id)).toMatchObject({
      ...completedOnce,
      points: 8_700,
      payouts: [SAMPLE_CASHBACK, 12_000],
    });
    const undone = { onCard: 0, nights: 'free' };
    expect(await endIn(ids.byRequest, ids.requested)).toMatchObject({
      ...undone,
      guest: ['request_expired'],
    });
    expect(await endIn(ids.listing, ids.held)).toMatchObject({ ...undone, guest: ['booking_failed'] });
    expect(await world.findings()).toEqual([]);
  });

  test('one payment that keeps failing stops no other, and is reported after a day', async ({ expect }) => {
    const { world, trips } = await bookSeveral(3, { byRequest: true });
    const stuck = trips[0].bookingId;
    const heal = alterPayments(world, (payments) => ({
      void: (key) => (key === stuck ? unreachable() : payments.void(key)),
    }));
    for (let run = 0; run < 2; run += 1) {
      world.advance(2 * DAY);
      await world.runJobs();
    }
    expect((await endsOf(trips)).map(({ status, onCard }) => `${status} ${onCard}`)).toEqual([
      'expired reserved',
      'expired 0',
      'expired 0',
    ]);
    expect(await world.findings()).toEqual([
      { invariant: 'payments', subjectId: stuck, problem: 'payment_stuck' },
    ]);

    heal();
    await world.runJobs();
    expect(await world.findings()).toEqual([]);
  });

  test('one booking that cannot be read does not keep the others from completing', async ({ expect }) => {
    const { world, trips } = await bookSeveral(3);
    const first = world.ctx.db.doc(`bookings/${trips[0].bookingId}`);
    await first.update({ v: 99 });
    world.advance(30 * DAY);
    expect(await jobs.completeStays.run(world.ctx)).toEqual({ done: 2, failed: 1 });

    await first.update({ v: 1 });
    expect(await jobs.completeStays.run(world.ctx)).toEqual({ done: 1, failed: 0 });
    expect(await world.findings()).toEqual([]);
  });

  test('completion that is stopped halfway goes on where it was, and awards nothing twice', async ({
    expect,
  }) => {
    const { world, trips } = await bookSeveral(6);
    world.advance(40 * DAY);
    await runWithFault(world.ctx, { kind: 'crash', step: 'transaction', after: 3 }, jobs.completeStays.run);

    expect(await jobs.completeStays.run(world.ctx)).toEqual({ done: 3, failed: 0 });
    await world.runJobs();
    expect(await endsOf(trips)).toMatchObject(Array(6).fill(completedOnce));
    expect(await world.findings()).toEqual([]);
  });

  test('a sweep of several pages reaches each record once, while those it finishes drop out', async ({
    expect,
  }) => {
    const { db } = (await openWorld()).ctx;
    const chores = db.collection('chores');
    const ids = Array.from({ length: 320 }, (_, index) => String(1_000 + index));
    await ids.reduce((batch, id) => batch.set(chores.doc(id), { dueAt: id % 3 }), db.batch()).commit();

    const reached = [];
    const tally = await sweep('a chore', chores.where('dueAt', '<=', 2), async (_, id) => {
      reached.push(id);
      if (id === '1000') throw new Error('This one never works');
      if (reached.length > 290) await chores.doc(id).delete();
    });
    expect(tally).toEqual({ done: 319, failed: 1 });
    expect(reached.sort()).toEqual(ids);
  });
});
