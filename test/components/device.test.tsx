import { screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import { getCurrentPositionAsync } from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Platform } from 'react-native';
import { fire, launch, moveApp, stored, t, tap, wait } from './support/app';
import { mapView, phone, webView } from './support/phone';
import { inputsOf, server } from './support/server';

const view = (name) => screen.UNSAFE_getByType(name);

describe('the map', () => {
  async function openMap() {
    await launch('/search?lat=52.52&lng=13.405&km=50&view=map');
    await fire(view('MapView'), 'mapReady');
  }

  test('asks for the stays in what it really shows, and a price opens its stay', async () => {
    await openMap();
    expect(inputsOf('mapStays')).toMatchObject([
      { view: { south: 52.25, west: 13.25, north: 52.75, east: 13.5 } },
    ]);
    const marker = screen.getByLabelText('$100, Loft by the canal');
    expect(marker).toHaveProp('coordinate', { latitude: 52.503, longitude: 13.402 });
    await fire(marker, 'press');
    expect(screen.getByText('Loft by the canal')).toBeVisible();
  });

  test('moves only when a cluster is tapped', async () => {
    await openMap();
    await fire(screen.getByLabelText('40 stays'), 'press');
    expect(mapView.animateToRegion.mock.calls).toMatchObject([[{ latitude: 52.55, longitude: 13.45 }, 0]]);
  });

  test('searches where it is dragged to, across the antimeridian too', async () => {
    await openMap();
    expect(screen.queryByText(t('results.searchHere'))).toBeNull();
    await fire(view('MapView'), 'touchStart');
    const longitudeDelta = Platform.select({ ios: 0.5, android: -359.5 });
    await fire(view('MapView'), 'regionChangeComplete', {
      latitude: -17,
      longitude: 179.875,
      latitudeDelta: 0.5,
      longitudeDelta,
    });
    expect(inputsOf('mapStays').at(-1).view).toEqual({
      south: -17.25,
      north: -16.75,
      west: 179.625,
      east: -179.875,
    });
    await tap(t('results.searchHere'));
    expect(inputsOf('searchStays').at(-1)).toMatchObject({ lat: -17, lng: 179.875 });
  });

  test('of a listing shows an area and no pin', async () => {
    await launch('/stays/loft');
    expect(view('Circle').props).toMatchObject({
      center: { latitude: 52.503, longitude: 13.402 },
      radius: 500,
    });
    expect(screen.UNSAFE_queryByType('Marker')).toBeNull();
  });

  test('of a confirmed trip shows the door, which cannot be moved', async () => {
    await launch('/trips/trip1');
    expect(view('Marker').props).toMatchObject({
      coordinate: { latitude: 52.5, longitude: 13.4 },
      draggable: false,
    });
  });

  test.each([
    ['drag', 'Marker', 'dragEnd'],
    ['tap', 'MapView', 'press'],
    ['tap on a named place', 'MapView', 'poiClick'],
  ])('lets a host move the pin with a %s', async (_, target, event) => {
    await launch('/host/listings/loft?step=address');
    const coordinate = { latitude: 52.501, longitude: 13.399 };
    await fire(view(target), event, { nativeEvent: { coordinate } });
    expect(view('Marker').props).toMatchObject({ coordinate, draggable: true });
    await tap(t('editor.confirmPin'));
    expect(inputsOf('confirmPin')).toEqual([{ pin: { lat: 52.501, lng: 13.399 }, countryCode: 'DE' }]);
    expect(screen.getByText(t('editor.areaShown'))).toBeVisible();
  });
});

describe('location', () => {
  test('is asked for at a tap, leaves the phone rounded and is not stored', async () => {
    await launch('/');
    expect(phone.location.status).toBe('undetermined');
    await tap(t('explore.askLocation'));
    await tap(t('explore.nearMe'));
    expect(screen.getByText('Loft by the canal')).toBeVisible();
    expect(inputsOf('searchStays')).toMatchObject([{ lat: 52.52, lng: 13.38, sort: 'distance' }]);
    await wait(2_000);
    expect(JSON.stringify([await stored(), screen.getPathnameWithParams()])).not.toMatch(/13\.3[78]/);
  });

  test('when denied, gives way to a hint', async () => {
    phone.location.answer = 'denied';
    await launch('/');
    await tap(t('explore.askLocation'));
    expect(screen.getByText(t('explore.typeAPlace'))).toBeVisible();
    expect(screen.queryByText(t('explore.nearMe'))).toBeNull();
  });

  test('when denied, a link to "near me" says what to do, and does not ask again by itself', async () => {
    phone.location.status = 'denied';
    await launch('/search?near=1');
    expect(screen.getByText(t('results.lostWhy'))).toBeVisible();
    await moveApp('background');
    await moveApp('active');
    expect(getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a trip goes into the calendar', () => {
  async function addOn(version) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await launch('/trips/trip1');
    await tap(t('booking.addToCalendar'));
  }

  test('as its days under a neutral name, without access to the calendar', async () => {
    await addOn('17.0');
    expect(createEventInCalendarAsync.mock.calls).toEqual([
      [
        {
          title: 'Travel accommodation',
          allDay: true,
          startDate: new Date(2027, 5, 20, 12),
          endDate: new Date(2027, 5, 23, 12),
        },
      ],
    ]);
  });

  test('unless iOS 16 is denied access, which the app says', async () => {
    await addOn('16.7');
    const denied = Platform.OS === 'ios';
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(denied ? 0 : 1);
    expect(screen.queryAllByText(t('booking.calendarDenied'))).toHaveLength(denied ? 1 : 0);
  });
});

test('a screen reader is told of a field’s error, and of a value that changes', async () => {
  await launch('/host/listings/loft?step=capacity');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([]);
  await tap(t('common.more', { title: t('editor.beds') }));
  await tap(t('steps.price'), 'tab');
  await fire(screen.getByLabelText(t('editor.nightly')), 'changeText', '1.234');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['2'],
    [t('faults.amount_ambiguous')],
  ]);
});

describe('an invoice', () => {
  const say = (data) => fire(view('WebView'), 'message', { nativeEvent: { data } });
  beforeEach(() => {
    jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: 'file:///viewer.html' });
    return launch('/invoices/invoice1');
  });

  test('opens in a web view that keeps nothing', async () => {
    const uri = Platform.select({ ios: 'https://server.test/files/invoice', android: 'file:///viewer.html' });
    expect(view('WebView').props).toMatchObject({ source: { uri }, incognito: true, cacheEnabled: false });
    await say('ready');
    expect(webView.postMessage.mock.calls).toEqual(Platform.select({ ios: [], android: [['JVBERi0xLjc=']] }));
  });

  test('whose link has run out says so, and opens at the next try', async () => {
    server.downloads = {};
    await (Platform.OS === 'ios' ? fire(view('WebView'), 'httpError') : say('ready'));
    expect(screen.getByText(t('common.failed'))).toBeVisible();
    server.answers.openInvoice = { ...server.answers.openInvoice, pdfUrl: '/fresh' };
    await tap(t('common.retry'));
    expect(view('WebView')).toBeVisible();
  });
});

test.each([
  ['an invoice', '/invoices/invoice1', 'invoices.download', 'application/pdf', '%PDF-1.7'],

  ['my data', '/profile/privacy', 'privacy.download', 'application/json', '{"email":"sam@example.com"}'],
])('the share sheet gets %s as a file', async (_, link, action, mimeType, content) => {
  await launch(link);
  await tap(t(action));
  const [[uri, options]] = shareAsync.mock.calls;
  expect([await new File(uri).text(), options]).toEqual([content, { mimeType }]);
});

describe('a photo', () => {
  const uploaded = () => inputsOf('addListingPhoto').map(({ base64 }) => JSON.parse(base64));
  beforeEach(() => launch('/host/listings/loft?step=photos'));

  test.each([
    [4000, 3000, [{ resize: { width: 2048 } }]],
    [3000, 4000, [{ resize: { height: 2048 } }]],
    [800, 600, []],
  ])('of %i by %i goes up as a JPEG of at most 2048 a side', async (width, height, shrinking) => {
    phone.photos = { 'file:///a.heic': { width, height } };
    await tap(t('photos.add'));
    expect(uploaded()).toEqual([[{ crop: { originX: 0, originY: 0, width, height } }, ...shrinking, 'jpeg']]);
    expect(screen.getByLabelText('Photo 2 of 2')).toBeVisible();
  });

  test.each([
    ['damaged', null, /damaged/],
    ['too large', { width: 12_000, height: 9_000 }, /over the limit of 50 megapixels/],
  ])('that is %s is refused on the phone', async (_, size, reason) => {
    phone.photos = { 'file:///a.jpg': size };
    await tap(t('photos.add'));
    expect(screen.getByText(reason)).toBeVisible();
    expect(uploaded()).toEqual([]);
  });

  test('is not sent when the picker is closed', async () => {
    await tap(t('photos.add'));
    expect(uploaded()).toEqual([]);
    expect(screen.queryByText(t('errors.unexpected'))).toBeNull();
  });

  test('is cropped to what the frame shows, and takes the place of the old one', async () => {
    await tap(t('photos.crop'));
    const picture = screen.UNSAFE_getAllByType('Picture').find(({ props }) => props.onLoad);
    await fire(picture, 'load', { source: { width: 1500, height: 1500 } });
    await tap(t('common.save'));
    expect(uploaded()).toEqual([[{ crop: { originX: 0, originY: 250, width: 1500, height: 1000 } }, 'jpeg']]);
    expect(inputsOf('discardPhoto')).toEqual([{ listingId: 'loft', photoId: 'photo1' }]);
    expect(screen.getByLabelText('Photo 1 of 1')).toBeVisible();
  });
});

describe('a calendar file', () => {
  async function pick(size) {
    const file = new File(Paths.cache, 'other-site.ics');
    file.write('BEGIN:VCALENDAR');
    phone.document = { uri: file.uri, size };
    await launch('/host/listings/loft/calendar');
    await tap(t('sync.importFile'));
  }

  test('is read and imported', async () => {
    await pick(15);
    expect(inputsOf('importCalendarFile')).toEqual([{ listingId: 'loft', text: 'BEGIN:VCALENDAR' }]);
    expect(screen.getByText(t('sync.imported'))).toBeVisible();
  });

  test('over the limit is refused on the phone', async () => {
    await pick(3_000_000);
    expect(screen.getByText(/over the limit of 2 MB/)).toBeVisible();
    expect(inputsOf('importCalendarFile')).toEqual([]);
  });
});
