import { afterEach, beforeEach, expect, test } from 'vitest';
import { MINUTE } from '@domain/dates';
import { MEGABYTE } from '@domain/limits';
import { jobs } from '@server/background';
import { june, juneNights, openScene, refused } from './scene';

const FEED = 'https://calendar.example.com/secret.ics';
const WEB_PAGE = '<!doctype html><html><body>Please sign in</body></html>';
let scene, served;

beforeEach(async () => {
  scene = await openScene();
  scene.ctx.ports.fetchFeed = async () => served();
});
afterEach(() => scene.expectSound());

const call = (operation, input = {}) => scene.host.call(operation, { listingId: scene.listingId, ...input });
const setNights = (range, blocked) => call('setNights', { ...range, blocked });
const calendarOf = (uid, first, last) =>
  `BEGIN:VCALENDAR\nVERSION:2.0\nBEGIN:VEVENT\nUID:${uid}\nSUMMARY:Pat Elsewhere\n` +
  `DTSTART;VALUE=DATE:202706${first}\nDTEND;VALUE=DATE:202706${last}\nEND:VEVENT\nEND:VCALENDAR\n`;

function subscribe(reply, url = FEED) {
  served = reply;
  return call('addCalendarFeed', { url });
}

async function refreshWith(reply) {
  served = reply;
  scene.advance(15 * MINUTE);
  await jobs.refreshFeeds.run(scene.ctx);
  return call('getCalendar');
}

test('a host blocks and frees nights, but not booked ones, which show their guest', async () => {
  const booking = await scene.book();
  await setNights(juneNights(20, 28), true);
  await setNights(juneNights(22, 24), false);
  await refused(setNights(juneNights(14, 21), false), 'nights_booked');
  await refused(setNights(juneNights(9, 9), true), 'dates_invalid');
  await refused(setNights({ startDate: '2027-05-31', endDate: '2027-06-02' }, true), 'dates_past');
  await refused(setNights({ startDate: '2027-07-01', endDate: '2031-01-01' }, true), 'dates_too_far');
  expect(await scene.taken()).toEqual([juneNights(12, 15), juneNights(20, 22), juneNights(24, 28)]);
  expect((await call('getCalendar')).guestNames).toEqual({ [booking.id]: 'Gwenda' });
});

test('a file gives its dates alone, a moved event frees its old nights, and a clash is shown', async () => {
  await scene.book();
  await call('importCalendarFile', { text: calendarOf('same', 20, 23) });
  expect(await scene.search(june(21, 22))).toEqual([]);
  await call('importCalendarFile', { text: calendarOf('same', 14, 17) });
  expect(await scene.search(june(21, 22))).toHaveLength(1);
  expect(await scene.taken()).toEqual([juneNights(12, 17)]);
  expect((await call('getCalendar')).clashes).toEqual([juneNights(12, 15)]);
  expect(JSON.stringify(await scene.all('calendars'))).not.toContain('Elsewhere');
  await call('removeCalendarSource', { sourceId: 'file' });
  expect(await scene.taken()).toEqual([juneNights(12, 15)]);
});

test('a bad file or feed is refused by name and changes nothing', async () => {
  const text = calendarOf('kept', 20, 23);
  await call('importCalendarFile', { text });
  await refused(call('importCalendarFile', { text: WEB_PAGE }), 'calendar_is_web_page');
  await refused(call('importCalendarFile', { text: text.slice(0, 90) }), 'calendar_unreadable');
  await refused(call('importCalendarFile', { text: text.padEnd(2 * MEGABYTE + 1) }), 'calendar_too_large');
  await refused(
    subscribe(() => WEB_PAGE),
    'calendar_is_web_page',
  );
  await refused(
    subscribe(() => Promise.reject(new Error('down'))),
    'feed_unreachable',
  );
  await refused(
    subscribe(() => text, 'http://calendar.example.com/plain.ics'),
    'feed_not_public',
  );
  expect(await call('getCalendar')).toMatchObject({ blocks: [juneNights(20, 23)], feeds: [] });
});

test('a rolling event stays one block, and a failed fetch keeps the last good one', async () => {
  await subscribe(() => calendarOf('monday', 10, 20));
  const good = await refreshWith(() => calendarOf('tuesday', 11, 20));
  expect(good).toMatchObject({
    blocks: [juneNights(11, 20)],
    feeds: [{ site: 'calendar.example.com', lastError: null }],
  });

  const failedWith = (lastError) => ({ ...good, feeds: [{ ...good.feeds[0], lastError }] });
  expect(await refreshWith(() => Promise.reject(new Error('down')))).toEqual(failedWith('feed_unreachable'));
  expect(await refreshWith(() => WEB_PAGE)).toEqual(failedWith('calendar_is_web_page'));
  expect(await refreshWith(() => calendarOf('friday', 14, 20))).toMatchObject({
    blocks: [juneNights(14, 20)],
    feeds: [{ lastError: null }],
  });
});

test('a feed that is removed while it is being fetched blocks nothing', async () => {
  await subscribe(() => calendarOf('one', 10, 12));
  const [{ id }] = (await call('getCalendar')).feeds;
  const removeMeanwhile = () =>
    call('removeCalendarSource', { sourceId: id }).then(() => calendarOf('one', 10, 13));
  expect(await refreshWith(removeMeanwhile)).toMatchObject({ blocks: [], feeds: [] });
});

test('the feeds that have waited longest are read first, and those that fail last', async () => {
  const { calendarFeeds } = scene.ctx.store;
  const batch = scene.ctx.db.batch();
  for (let day = 1; day <= 26; day++) {
    const [id, lastSuccessAt] = [`feed${99 - day}`, new Date(Date.UTC(2027, 4, day)).toISOString()];
    batch.set(calendarFeeds.doc(id), {
      id,
      lastSuccessAt,
      lastError: day === 1 ? 'feed_unreachable' : null,
      url: String(day),
      listingId: scene.listingId,
      hostId: scene.host.uid,
    });
  }
  await batch.commit();
  const asked = [];
  // No feed answers until the job has asked as many as it asks at once.
  const answer = new Promise((resolve) => {
    scene.ctx.ports.fetchFeed = (url) => {
      if (asked.push(url) === 24) resolve(WEB_PAGE);
      return answer;
    };
  });
  await jobs.refreshFeeds.run(scene.ctx);
  expect(asked.slice(24)).toEqual(['26', '1']);
});

test('a listing takes five feeds, each once, and they go when it is removed', async () => {
  const add = (number) => subscribe(() => calendarOf('one', 10, 12), `${FEED}?n=${number}`);
  for (const number of [1, 2, 3, 4, 5, 5]) await add(number);
  await refused(add(6), 'too_many_feeds');
  expect((await call('getCalendar')).feeds).toHaveLength(5);
  await call('setListingStatus', { status: 'removed' });
  expect([await scene.all('calendarFeeds'), await scene.all('calendars')]).toMatchObject([
    [],
    [{ blocks: [] }],
  ]);
});

test('the export is neutral, leaves imports out, and dies when it is revoked', async () => {
  const booking = await scene.book();
  await subscribe(() => calendarOf('theirs', 25, 27));
  await call('setCalendarExport', { enabled: true });
  const { exportUrl } = await call('getCalendar');
  const { text } = await scene.download(exportUrl);
  expect(text.match(/^(DTSTART|DTEND|SUMMARY).*/gm)).toEqual([
    'DTSTART;VALUE=DATE:20270612',
    'DTEND;VALUE=DATE:20270615',
    'SUMMARY:Not available',
  ]);
  expect(text).not.toMatch(new RegExp(`Gwenda|Hollis|Lilac|Porchlight|${booking.id}`, 'i'));

  await refused(scene.download(`/calendars/${scene.listingId}/guess.ics`), 'not_found');
  for (const enabled of [false, true]) {
    await call('setCalendarExport', { enabled });
    await refused(scene.download(exportUrl), 'not_found');
  }
});
