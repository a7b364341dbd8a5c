import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '@domain/dates';
import { june, openScene, outcomesOf, refund, refused } from './scene';

let scene, host, guest, listingId, booking, bookingId;
beforeEach(async () => {
  ({ host, guest, listingId } = scene = await openScene({ kind: 'hotel_room', style: 'gay_hotel' }));
  ({ id: bookingId } = booking = await scene.book());
});
afterEach(() => scene.expectSound());

describe('an invoice', () => {
  const papersOf = async ({ id }) => (await guest.call('listInvoices', { bookingId: id })).invoices;
  const billTo = (name) =>
    guest.call('setBilling', { bookingId, billing: { name, company: 'Smith & Co', taxId: 'PL123' } });

  async function open({ id }) {
    const { bytes, isPublic } = await scene.download(
      (await guest.call('openInvoice', { invoiceId: id })).pdfUrl,
    );
    const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
    const { items } = await (await pdf.getPage(1)).getTextContent();
    const { info, metadata } = await pdf.getMetadata();
    const text = items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ');
    expect([pdf.numPages, isPublic, info.Title]).toEqual([
      1,
      undefined,
      expect.stringContaining('Travel accommodation'),
    ]);
    expect(JSON.stringify([text, info, metadata?.getRaw()])).not.toMatch(
      /lilac|hotel|gay|lgbt|hollis|gwenda|hidden lane|donat|non-profit|porchlight/i,
    );
    return text;
  }

  test('shows the billing name, city, dates and amounts, and nothing else of the stay', async () => {
    await billTo('Łukasz Żółć');
    const [invoice] = await papersOf(booking);
    const text = await open(invoice);
    const parts = [
      'Travel accommodation',
      invoice.number,
      'Łukasz Żółć',
      'Smith & Co',
      'PL123',
      'Berlin',
      'June 12, 2027',
      'June 15, 2027',
      '€100.00 × 3 nights',
      '€356.00',
    ];
    expect(parts.filter((part) => !text.includes(part))).toEqual([]);
  });

  test('is followed by a credit note for each refund, and a corrected name reaches them all', async () => {
    await billTo('Former Name');
    await refund(await scene.staff(), booking, 56_00);
    const { booking: cancelled } = await guest.call('cancelBooking', { bookingId });
    await billTo('Chosen Name');
    await scene.deliverEvents();
    const papers = await papersOf(cancelled);
    expect(papers.map(({ kind, amount, number }) => [kind, amount, number.slice(-6)])).toEqual([
      ['invoice', 356_00, '000001'],
      ['credit_note', -56_00, '000002'],
      ['credit_note', -300_00, '000003'],
    ]);
    const text = await open(papers[1]);
    for (const part of ['Credit note', papers[0].number, 'Chosen Name', '-€56.00'])
      expect(text).toContain(part);
    expect(JSON.stringify(await scene.all('invoices'))).not.toContain('Former');
  });

  test('opens for its guest alone, by a link that fits no other file and soon dies', async () => {
    const [[invoice], [other]] = [await papersOf(booking), await papersOf(await scene.book(june(20, 22)))];
    expect(other.number).not.toBe(invoice.number);
    await refused(host.call('listInvoices', { bookingId }), 'not_found');
    await refused(host.call('openInvoice', { invoiceId: invoice.id }), 'not_found');
    const { pdfUrl } = await guest.call('openInvoice', { invoiceId: invoice.id });
    for (const link of [
      invoice.pdfUrl,
      pdfUrl.replace(invoice.id, other.id),
      pdfUrl.replace(invoice.pdfUrl, '/account'),
    ])
      await refused(scene.download(link), 'not_found');
    scene.advance(5 * MINUTE);
    await refused(scene.download(pdfUrl), 'not_found');
  });

  test('is not issued for a request until it is accepted', async () => {
    const request = await guest.book(await host.publish({ instantBook: false }), june(12, 15));
    expect(await papersOf(request)).toEqual([]);
    await host.call('answerRequest', { bookingId: request.id, accept: true });
    expect(await papersOf(request)).toMatchObject([{ amount: 356_00 }]);
  });
});

describe('a review', () => {
  const write = (review, author = guest) => author.call('writeReview', { bookingId, rating: 5, ...review });
  const published = async (cursor = null) => scene.visitor.call('listReviews', { listingId, cursor });
  const listing = async () => (await scene.visitor.call('getStay', { listingId })).listing;

  test('is written once, by the guest, after the stay, and does not lead back to them', async () => {
    await refused(write(), 'review_not_open');
    await scene.skipTo(booking.endsAt);
    scene.advance(3 * DAY);
    await refused(write({}, host), 'not_found');
    await refused(write({ rating: 6 }), 'invalid_input', { field: 'rating' });
    await refused(write({ text: 'x'.repeat(2_001) }), 'invalid_input', { field: 'text' });
    const hostSaw = (await scene.view(booking, host)).booking;
    const review = { text: 'Warm and quiet', feltWelcome: true };
    expect((await outcomesOf([write(review), write(review)])).sort()).toEqual(['ok', 'review_exists']);

    expect((await published()).items).toEqual([
      {
        id: expect.not.stringContaining(bookingId),
        listingId,
        rating: 5,
        text: 'Warm and quiet',
        stayMonth: '2027-06',
        authorName: '',
        reply: '',
      },
    ]);
    expect(await scene.search()).toMatchObject([{ reviewCount: 1, ratingAvg: 5 }]);
    expect((await scene.view(booking, host)).booking).toEqual(hostSaw);
  });

  test('counts towards the totals for 14 days, comes in pages, and is taken out again by staff', async () => {
    const others = [];
    for (let day = 2; day < 8; day++) others.push(await scene.book(june(day, day + 1)));
    await scene.skipTo(booking.endsAt);
    scene.advance(14 * DAY - 10 * MINUTE);
    for (const [index, rating] of [5, 5, 5, 4, 4, 1].entries())
      await write({ bookingId: others[index].id, rating, feltWelcome: rating === 4 ? null : rating === 5 });
    scene.advance(20 * MINUTE);
    await refused(write(), 'review_too_late');
    expect(await listing()).toMatchObject({
      ratingAvg: 4,
      ratingCounts: [1, 0, 0, 2, 3],
      welcomeYes: 3,
      welcomeAnswers: 4,
    });

    const first = await published();
    const reviews = [...first.items, ...(await published(first.next)).items];
    expect(reviews.map(({ rating }) => rating).sort()).toEqual([1, 4, 4, 5, 5, 5]);
    await (
      await scene.staff()
    ).call('removeReview', { reviewId: reviews.find(({ rating }) => rating === 1).id, reason: 'Slurs' });
    expect(await listing()).toMatchObject({ ratingAvg: 4.6, reviewCount: 5, welcomeAnswers: 3 });
  });

  test('gets one reply, from the host', async () => {
    await scene.skipTo(booking.endsAt);
    await write({ authorName: 'G.' });
    const reply = { reviewId: (await published()).items[0].id, reply: 'Come again' };
    await refused(guest.call('replyToReview', reply), 'not_found');
    await host.call('replyToReview', reply);
    await refused(host.call('replyToReview', { ...reply, reply: 'Or not' }), 'reply_exists');
    expect((await published()).items).toMatchObject([{ authorName: 'G.', reply: 'Come again' }]);
  });
});
