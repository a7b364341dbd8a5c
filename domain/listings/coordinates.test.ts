import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinates } from './coordinates';

const FUZZ = { seed: 52, numRuns: 500 };

function expectPoint(text: string, lat: number, lng: number) {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
}

describe('parseCoordinates', () => {
  it.each([
    '52.52, 13.405',
    '52.52,13.405',
    ' 52.52\t13.405\n',
    '52,52 13,405',
    '52,52; 13,405',
    '52,52, 13,405',
    '52,52,13,405',
    '(52.52, 13.405)',
    '+52.52 +13.405',
    '52.52° N, 13.405° E',
    '52.52n13.405e',
    'N 52.52 E 13.405',
    'N52.52E13.405',
    '13.405 E, 52.52 N',
    `52°31'12.0"N 13°24'18.0"E`,
    '52° 31′ 12″ N, 13° 24′ 18″ E',
    `52°31'12'' 13°24'18''`,
    'N 52° 31.200 E 013° 24.300',
    '52 31 12 N 13 24 18 E',
    'geo:52.52,13.405',
    'geo:52.52,13.405,34;u=10',
    'geo:0,0?q=52.52,13.405(Home)',
    'https://www.google.com/maps/@52.52,13.405,15z',
    'https://www.google.de/maps/place/Berlin/@52.4,13.1,11z/data=!4m6!3m5!8m2!3d52.52!4d13.405!16z',
    'https://www.google.com/maps/place/B/@1,2,9z/data=!8m2!3d48.1!4d11.5!3m5!8m2!3d52.52!4d13.405',
    'https://www.google.com/maps/search/?api=1&query=52.52%2C13.405',
    'https://www.google.com/maps/search/52.52,+13.405?entry=tts',
    'https://maps.google.com/?ll=50,10&q=52.52,13.405',
    'https://maps.apple.com/?ll=52.52,13.405&q=Dropped%20Pin',
    'Our flat: https://maps.apple.com/place?center=50,10&coordinate=52.52,13.405',
    'https://www.openstreetmap.org/#map=17/52.52/13.405',
    'https://www.openstreetmap.org/?mlon=13.405&mlat=52.52#map=12/52.4/13.1',
  ])('reads %j', (text) => expectPoint(text, 52.52, 13.405));

  it.each(['-22.9, -43.2', '−22,9 −43,2', '22.9 S 43.2 W', `22°54'S, 43°12'W`, `-22°54' -43°12'`])(
    'reads %j as south and west',
    (text) => expectPoint(text, -22.9, -43.2),
  );

  it.each([
    '',
    'Berlin',
    '52.52',
    '52,52',
    '52,13,405',
    '1 2 3',
    '91, 13',
    '52, 181',
    '52,52 N 13,405 O',
    '52 N 13 S',
    '-52 S, 13 E',
    '52.52 N 13.405',
    `52°61'N 13°24'E`,
    `52.5°30'N 13°24'E`,
    `52° 31'`,
    `52° 31' 12"`,
    '52 31 N',
    'N 52° 31.200',
    'geo:0,0?q=Berlin',
    'geo:95,13',
    'https://maps.app.goo.gl/abc123',
    'https://maps.google.com/?q=12,5+Main+Street',
    'https://www.google.com/maps/dir/Berlin/Hamburg/@53,11.7,8z',
    'https://www.google.com/maps/%E0%A4%',
    'https://example.com/@52.52,13.405',
  ])('refuses %j', (text) => expect(parseCoordinates(text)).toBeNull());

  it('reads back any position in any of the common forms', () => {
    const degrees = (limit: number) =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        const [y, x] = [lat.toFixed(5), lng.toFixed(5)];
        const lettered = `${Math.abs(lat)}${lat < 0 ? 'S' : 'N'} ${Math.abs(lng)}${lng < 0 ? 'W' : 'E'}`;
        for (const text of [`${y}, ${x}`, `${y} ${x}`.replaceAll('.', ','), `geo:${y},${x}`, lettered]) {
          expectPoint(text, lat, lng);
        }
      }),
      FUZZ,
    );
  });

  it('answers any text with null or a position on Earth', () => {
    const nearMiss = fc.string({ unit: fc.constantFrom(...`0159.,; -°'"NSEWO%`, 'geo:') });
    fc.assert(
      fc.property(fc.oneof(nearMiss, fc.string({ unit: 'binary', maxLength: 200, size: 'max' })), (text) => {
        const point = parseCoordinates(text);
        return !point || (Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180);
      }),
      FUZZ,
    );
  });
});
