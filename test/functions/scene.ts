import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { serveFile } from '@server/fileRoutes';
import { openWorld } from '../support/world';

const NOW = '2027-06-01T10:00:00.000Z';
export const BERLIN = { lat: 52.5, lng: 13.42, radiusKm: 20 };

const dayInJune = (day) => `2027-06-${String(day).padStart(2, '0')}`;
export const june = (first, last) => ({ checkIn: dayInJune(first), checkOut: dayInJune(last) });
export const juneNights = (first, last) => ({ startDate: dayInJune(first), endDate: dayInJune(last) });
export const card = (token) => ({ payment: { method: 'card', token } });
export const bankAccount = { holder: 'Legal Namesson', account: 'DE89370400440532013000', currency: 'EUR' };

export const refused = (call, code, facts = {}) => expect(call).rejects.toMatchObject({ code, facts });

/** How simultaneous calls ended: `ok` or the code of the refusal, in the order given. */
export const outcomesOf = (calls) =>
  Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        ({ code }) => code,
      ),
    ),
  );

/** An empty world on 1 June 2027, with ways to look at what left it. */
export async function openStage() {
  const world = await openWorld({ now: NOW });
  const { ctx } = world;
  const all = async (collection) => (await ctx.db.collection(collection).get()).docs.map((doc) => doc.data());
  async function download(link) {
    const [path, token = ''] = link.split('?token=');
    const { body, ...reply } = await serveFile(ctx, path, token);
    const pieces = [];
    for await (const piece of body[Symbol.asyncIterator] ? body : [body]) pieces.push(Buffer.from(piece));
    const bytes = Buffer.concat(pieces);
    return { ...reply, bytes, text: bytes.toString() };
  }
  return {
    ...world,
    all,
    sentTo: async (to) => (await all('devOutbox')).filter((sent) => sent.to === to),
    chargeOf: (booking) => ctx.ports.payments.lookUp(booking.paymentId),
    search: async (criteria = {}) =>
      (await world.visitor.call('searchStays', { ...BERLIN, ...criteria })).stays,
    download,
    exportOf: async (member) => (await download((await member.call('exportMyData')).url)).text,
    /** Asks for a code and gives it together with its challenge, as the person who received it would. */
    async receiveCode(ask) {
      await ctx.db.recursiveDelete(ctx.db.collection('devOutbox'));
      const { challengeId } = await ask();
      const [{ body }] = await all('devOutbox');
      return { challengeId, code: body.match(/\b\d{6}\b/)[0] };
    },
    async skipTo(instant) {
      world.setTime(instant);
      await world.runJobs();
    },
  };
}

/** Adds a guest, and a host whose loft in Berlin costs €100 a night and €20 for cleaning. */
export async function openScene(changes = {}) {
  const stage = await openStage();
  const [host, guest] = await Promise.all([stage.member('Hollis'), stage.member('Gwenda')]);
  const listingId = await host.publish(changes);
  return {
    ...stage,
    host,
    guest,
    listingId,
    book: (wish = {}) => guest.book(listingId, { ...june(12, 15), ...wish }),
    view: (booking, viewer = guest) => viewer.call('getBooking', { bookingId: booking.id }),
    taken: async () => (await stage.visitor.call('getStay', { listingId })).taken,
    async expectSound() {
      await stage.deliverEvents();
      expect(await stage.findings()).toEqual([]);
    },
  };
}

export const refund = (agent, booking, amount, more = {}) =>
  agent.call('refundAsStaff', {
    bookingId: booking.id,
    amount,
    fundedBy: 'host',
    reason: 'No heating',
    requestId: randomUUID(),
    ...more,
  });

export async function offerVouchers(agent, pointsCost, codes) {
  const { offerId } = await agent.call('createOffer', {
    partnerName: 'Night Trains',
    pointsCost,
    valueMinor: 25_00,
    currency: 'EUR',
  });
  await agent.call('addVoucherCodes', { offerId, codes });
  return offerId;
}
