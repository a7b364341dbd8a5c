import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { MINUTE } from '@domain/dates';
import { jobs } from '@server/background';
import { setStaffRole } from '@server/support/staffRole';
import { june, openScene, outcomesOf, refund, refused } from './scene';

const reason = 'Reported twice';
let scene, host, guest, listingId, agent, colleague, booking, bookingId;

beforeEach(async () => {
  ({ host, guest, listingId } = scene = await openScene());
  [agent, colleague, booking] = await Promise.all([scene.staff(), scene.staff(), scene.book()]);
  bookingId = booking.id;
});
afterEach(() => scene.expectSound());

const tickets = () => scene.all('tickets');
async function alertsAfterAWhile() {
  scene.advance(5 * MINUTE);
  await jobs.repeatAlerts.run(scene.ctx);
  return (await scene.sentTo(colleague.email)).length;
}

describe('the queue', () => {
  test('takes a question when it is written, and passes it between shifts until it is resolved', async () => {
    const { threadId: ticketId } = await guest.call('askSupport', { reason: 'question' });
    expect(await tickets()).toEqual([]);
    await guest.say(ticketId, 'How do points work?');
    await agent.call('assignTicket', { ticketId, from: null, to: agent.uid });
    await refused(
      colleague.call('assignTicket', { ticketId, from: null, to: colleague.uid }),
      'ticket_taken',
    );
    await refused(agent.call('assignTicket', { ticketId, from: agent.uid, to: host.uid }), 'not_found');

    const reply = { userId: guest.uid, body: 'Like this', requestId: randomUUID() };
    await agent.call('writeToMember', reply);
    expect(await tickets()).toMatchObject([{ urgent: false, answered: true }]);
    await guest.say(ticketId, 'And vouchers?');
    await agent.call('writeToMember', reply);
    await agent.call('addTicketNote', { ticketId, body: 'Over to you' });
    await agent.call('assignTicket', { ticketId, from: agent.uid, to: colleague.uid });
    expect(await tickets()).toMatchObject([{ answered: false, assigneeId: colleague.uid }]);
    expect((await colleague.call('listTicketNotes', { ticketId })).items).toMatchObject([
      { body: 'Over to you' },
    ]);
    expect(await scene.all(`threads/${ticketId}/messages`)).toHaveLength(3);

    await colleague.call('resolveTicket', { ticketId });
    expect(await tickets()).toMatchObject([{ status: 'resolved' }]);
    await guest.say(ticketId, 'One more thing');
    expect(await tickets()).toMatchObject([{ status: 'open', assigneeId: null }]);
  });

  test.each(['unsafe', 'locked_out'])('alerts staff to "%s" for as long as no agent has it', async (why) => {
    const { threadId: ticketId } = await guest.call('askSupport', { bookingId, reason: why });
    await guest.say(ticketId, 'Please hurry');
    expect(await tickets()).toMatchObject([{ urgent: true, reason: why, bookingIds: [bookingId] }]);
    expect(await alertsAfterAWhile()).toBe(2);
    await agent.call('assignTicket', { ticketId, from: null, to: agent.uid });
    expect(await alertsAfterAWhile()).toBe(2);
    await setStaffRole(scene.ctx, agent.email, false);
    expect(await alertsAfterAWhile()).toBe(3);
  });

  test("treats a host's cancellation as urgent within 48 hours of arrival, and not before", async () => {
    const soon = await scene.book(june(2, 4));
    for (const id of [bookingId, soon.id]) await host.call('cancelBooking', { bookingId: id, reason });
    await scene.deliverEvents();
    expect(await tickets()).toMatchObject([
      { userId: guest.uid, urgent: true, reason: 'late_host_cancellation', bookingIds: [soon.id] },
    ]);
  });
});

describe('an agent', () => {
  test('finds bookings and accounts, with the address masked', async () => {
    expect(await agent.call('lookUp', { text: `#${booking.reference.toLowerCase()}` })).toEqual({
      found: 'booking',
      id: bookingId,
    });
    expect(await agent.call('lookUp', { text: guest.email.toUpperCase() })).toEqual({
      found: 'account',
      id: guest.uid,
    });
    await refused(agent.call('lookUp', { text: 'no/such thing' }), 'not_found');
    expect(await agent.call('inspectAccount', { userId: guest.uid })).toMatchObject({
      account: { maskedEmail: `${guest.email[0]}•••@p•••.test` },
      bookings: [booking],
    });
  });

  test.each([
    ['asks for help', () => guest.call('askSupport', { bookingId, reason: 'unsafe' })],
    [
      'reports it',
      () =>
        guest.call('report', {
          subject: 'booking',
          subjectId: bookingId,
          reason: 'discrimination',
          details: '',
        }),
    ],
  ])(
    "sees a booking's thread and notes once a member %s, and the other member cannot tell",
    async (_, act) => {
      await scene.deliverEvents();
      const hostSees = async () => {
        const { exportedAt, fileLinks, ...held } = JSON.parse(await scene.exportOf(host));
        return [held, (await scene.ctx.store.threads.doc(bookingId).get()).data()];
      };
      const before = await hostSees();
      expect(await agent.call('inspectBooking', { bookingId })).toMatchObject({
        threadId: null,
        arrivalNotes: null,
      });
      await act();
      expect(await agent.call('inspectBooking', { bookingId })).toMatchObject({
        threadId: bookingId,
        arrivalNotes: 'The door code is 4711',
      });
      expect(await hostSees()).toEqual(before);
    },
  );

  test('cannot pass the captured amount by refunding at the same moment as another', async () => {
    const outcomes = await outcomesOf([refund(agent, booking, 200_00), refund(colleague, booking, 200_00)]);
    expect(outcomes.sort()).toEqual(['ok', 'refund_too_large']);
    const repeated = { requestId: randomUUID() };
    for (let click = 0; click < 2; click++) await refund(agent, booking, 50_00, repeated);
    await refused(refund(agent, booking, 60_00, repeated), 'request_reused');
    expect(await scene.chargeOf(booking)).toMatchObject({ refunded: 250_00 });
  });

  test('sees a stuck refund and can push it through', async () => {
    const { payments } = scene.ctx.ports;
    scene.ctx.ports.payments = { ...payments, refund: () => Promise.reject(new Error('down')) };
    await agent.call('cancelAsStaff', { bookingId, reason });
    expect((await agent.call('listStuckPayments')).bookings).toMatchObject([{ id: bookingId }]);
    await refused(agent.call('retryPayment', { bookingId }), 'busy');
    scene.ctx.ports.payments = payments;
    await agent.call('retryPayment', { bookingId });
    expect(await agent.call('listStuckPayments')).toEqual({ holds: [], bookings: [] });
  });

  test('leaves every action in the audit log, and loses the role at once', async () => {
    scene.advance(MINUTE);
    await agent.call('lookUp', { text: guest.email });
    await refused(refund(agent, booking, 999_00), 'refund_too_large');
    expect(await setStaffRole(scene.ctx, ` ${agent.email.toUpperCase()}`, false)).toBe(true);
    await refused(agent.call('listAudit'), 'forbidden');
    const { items } = await colleague.call('listAudit');
    expect(items.slice(0, 3)).toMatchObject([
      { action: 'setStaffRole', targets: [agent.uid], details: 'staff: false' },
      {
        action: 'refundAsStaff',
        staffId: agent.uid,
        targets: [bookingId],
        outcome: 'refund_too_large',
        details: 'amount: 99900, fundedBy: host, reason: No heating',
      },
      { action: 'lookUp', outcome: 'done', targets: [guest.uid] },
    ]);
    expect(JSON.stringify(items)).not.toContain(guest.email);
  });
});

describe('moderation', () => {
  test('a listing that is taken down stays down, and its guests join the queue', async () => {
    await guest.call('report', {
      subject: 'listing',
      subjectId: listingId,
      reason: 'misleading',
      details: 'No canal',
    });
    const [report] = (await agent.call('listReports')).items;
    expect(report).toMatchObject({ accusedId: host.uid, listingId });
    await agent.call('setTakenDown', { listingId, takenDown: true, reason });
    await agent.call('closeReport', { reportId: report.id, reason });
    for (const operation of ['publishListing', 'setListingStatus', 'duplicateListing'])
      await refused(host.call(operation, { listingId, status: 'published' }), 'listing_taken_down');
    expect([await scene.search(), (await agent.call('listReports')).items]).toEqual([[], []]);
    expect((await agent.call('listTakenDown')).items).toMatchObject([{ id: listingId }]);
    expect(await tickets()).toMatchObject([
      { userId: guest.uid, reason: 'listing_taken_down', bookingIds: [bookingId] },
    ]);

    await agent.call('setTakenDown', { listingId, takenDown: false, reason });
    await host.call('setListingStatus', { listingId, status: 'published' });
    expect(await scene.search()).toHaveLength(1);
  });

  test('a request for a listing that was taken down can be declined, but not accepted and charged', async () => {
    const vetted = await host.publish({ instantBook: false });
    const request = await guest.book(vetted, june(20, 22));
    await agent.call('setTakenDown', { listingId: vetted, takenDown: true, reason });
    await refused(host.call('answerRequest', { bookingId: request.id, accept: true }), 'listing_taken_down');
    await host.call('answerRequest', { bookingId: request.id, accept: false });
    expect((await scene.chargeOf(request)).status).toBe('voided');
  });

  test('a suspension acts at once, on hosts and on agents', async () => {
    const suspend = ({ uid }) => agent.call('setSuspended', { userId: uid, suspended: true, reason });
    await refused(suspend(agent), 'forbidden');
    await suspend(host);
    await refused(host.call('getHostSummary'), 'session_ended');
    expect(await scene.search()).toEqual([]);
    expect(await tickets()).toMatchObject([
      { userId: guest.uid, reason: 'account_suspended', bookingIds: [bookingId] },
    ]);

    await suspend(colleague);
    await guest.call('askSupport', { reason: 'unsafe' });
    expect([await alertsAfterAWhile(), (await agent.call('listStaff')).staff]).toMatchObject([
      0,
      [{ id: agent.uid }],
    ]);
  });
});
