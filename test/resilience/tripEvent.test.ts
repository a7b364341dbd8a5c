import { expect, test } from 'vitest';
import { openSample } from './sample/open';

test("a trip's calendar event holds its dates, and nothing that leads to the stay or the other person", async () => {
  const { world, ids, guest, host } = await openSample();
  const [{ ics }, hosts] = await Promise.all(
    [guest, host].map((person) => person.call('getTripEvent', { bookingId: ids.upcoming })),
  );

  for (const line of [
    'SUMMARY:Travel accommodation',
    'DTSTART;VALUE=DATE:20310301',
    'DTEND;VALUE=DATE:20310304',
  ])
    expect(ics.split('\r\n')).toContain(line);
  expect(ics).not.toMatch(new RegExp(['Lilac', 'Berlin', 'Rosalind', ...Object.values(ids)].join('|')));
  expect(hosts.ics).not.toContain(ics.match(/UID:\w+/)[0]);
  expect(await world.findings()).toEqual([]);
});
