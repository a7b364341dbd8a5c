import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { distanceKm } from '@domain/geo';
import { MEGABYTE } from '@domain/limits';
import { centreOf } from '@domain/listings/listing';
import { replaceProfilePhoto } from '@server/media/photos';
import { callAs } from '../../dev/actors';
import { runWithFault } from '../resilience/faults/inject';
import { berlinDraft, samplePhoto } from '../support/world';
import { june, juneNights, openScene, refused } from './scene';

let scene, host, listingId;
beforeEach(async () => void ({ host, listingId } = scene = await openScene()));
afterEach(() => scene.expectSound());

const shown = async (id = listingId) => (await scene.visitor.call('getStay', { listingId: id })).listing;
const setStatus = (status) => host.call('setListingStatus', { listingId, status });
const upload = async (bytes, replaces = null) =>
  (await host.call('addListingPhoto', { listingId, replaces, base64: bytes.toString('base64') })).photoId;
async function republish(changes) {
  await host.edit(listingId, changes);
  await host.call('publishListing', { listingId });
}

describe('publishing', () => {
  test('names every step at fault, then asks for the pledge, and only then makes a host', async () => {
    const newcomer = await scene.member();
    const draft = { listingId: await newcomer.draft({ nightlyPrice: '80' }) };
    const { photos } = (await newcomer.call('openDraft', draft)).draft;
    const isHost = async () => (await scene.ctx.store.users.doc(newcomer.uid).get()).get('isHost');

    await newcomer.edit(draft.listingId, { photos: [], minNights: 31 });
    await refused(newcomer.call('publishListing', draft), 'listing_incomplete', {
      faults: [{ step: 'photos' }, { step: 'price' }],
    });
    await newcomer.edit(draft.listingId, { photos, minNights: 1 });
    await refused(newcomer.call('publishListing', draft), 'pledge_required');
    await refused(newcomer.call('setListingStatus', { ...draft, status: 'published' }), 'not_found');
    expect([(await newcomer.call('openDraft', draft)).status, await isHost()]).toEqual(['draft', false]);

    await newcomer.call('publishListing', { ...draft, acceptPledge: true });
    expect(await scene.search()).toContainEqual(
      expect.objectContaining({ id: draft.listingId, nightlyPrice: 80_00 }),
    );
    expect(await isHost()).toBe(true);
  });

  test('an unpublished edit is marked, and only its host can throw it away, with its new photo', async () => {
    const marked = async () => (await host.call('listMyListings')).items[0].hasChanges;
    const { draft } = await host.call('openDraft', { listingId });
    await host.edit(listingId, { nightlyPrice: '100,00', title: ` ${draft.title} ` });
    expect(await marked()).toBe(false);

    const photoId = await upload(await samplePhoto());
    await host.edit(listingId, { nightlyPrice: '7', photos: [photoId] });
    await refused((await scene.member()).call('discardChanges', { listingId }), 'not_found');
    expect(await marked()).toBe(true);

    await host.call('discardChanges', { listingId });
    expect([(await host.call('openDraft', { listingId })).draft, await marked()]).toEqual([draft, false]);
    expect((await scene.ctx.store.photos.get()).docs.map(({ id }) => id)).toEqual(draft.photos);
  });

  test('an edit stays unseen until it is published; a price, pause or block shows in the next search', async () => {
    await host.edit(listingId, { nightlyPrice: '79,90', title: ' Cheaper loft ' });
    await setStatus('paused');
    expect(await scene.search()).toEqual([]);
    await refused(shown(), 'listing_unavailable');
    await refused(scene.book(), 'listing_unavailable');
    await setStatus('published');
    expect(await scene.search()).toMatchObject([{ nightlyPrice: 100_00, title: berlinDraft.title }]);
    await host.call('publishListing', { listingId });
    expect(await scene.search()).toMatchObject([{ nightlyPrice: 79_90, title: 'Cheaper loft' }]);

    for (const blocked of [true, false]) {
      await host.call('setNights', { listingId, ...juneNights(14, 15), blocked });
      expect(await scene.search(june(12, 16))).toHaveLength(blocked ? 0 : 1);
    }
  });

  test('a draft that cannot be published can still be opened, and its listing paused', async () => {
    // Each of these letters becomes two when the text is normalised.
    const title = '\u095B'.repeat(80);
    await refused(republish({ title }), 'invalid_input', { field: 'title' });
    await setStatus('paused');
    expect(await host.call('openDraft', { listingId })).toMatchObject({ draft: { title }, status: 'paused' });
  });

  test('a copy is a draft with photos of its own, and removal harms neither it nor a booking', async () => {
    const [booking, { photos }] = [await scene.book(), await shown()];
    const copy = await host.call('duplicateListing', { listingId });
    await setStatus('removed');
    expect(await scene.search()).toEqual([]);
    expect((await host.call('listMyListings')).items).toMatchObject([
      { id: copy.listingId, status: 'draft' },
    ]);
    await refused(scene.download(`/photos/${photos[0]}/card`), 'not_found');
    await refused(host.call('publishListing', { listingId }), 'not_found');
    expect(await scene.view(booking)).toMatchObject({ booking, arrival: { address: berlinDraft.address } });

    await host.call('publishListing', copy);
    const [{ cover }] = await scene.search(june(12, 15));
    expect(await scene.download(`/photos/${cover}/card`)).toMatchObject({
      type: 'image/webp',
      isPublic: true,
    });
  });
});

describe('the place', () => {
  test('keeps one blurred point through 50 edits and nudges, shared by listings at the address', async () => {
    const { pin } = berlinDraft;
    const area = await host.call('confirmPin', { pin, countryCode: 'DE' });
    expect(distanceKm(pin, centreOf(area))).toSatisfy((km) => km >= 0.2 && km <= 0.5);
    for (let round = 0; round < 50; round++) {
      await republish({
        pin: { lat: pin.lat + 0.0003 * Math.sin(round), lng: pin.lng + 0.0003 * Math.cos(round) },
      });
      expect(await shown()).toMatchObject(area);
    }
    expect(await shown(await host.publish())).toMatchObject(area);
  });

  test('can really move, while a guest keeps the address that they booked', async () => {
    const [booking, pin] = [await scene.book(), { lat: 48.13, lng: 11.57 }];
    await republish({ pin, city: 'Munich', address: 'Other Street 1' });
    expect(await scene.search()).toEqual([]);
    expect(await scene.search(pin)).toMatchObject([{ city: 'Munich' }]);
    expect((await scene.view(booking)).arrival.address).toBe(berlinDraft.address);
  });

  test('must be in the country named, so that a neighbour cannot stand in for a guarded one', async () => {
    const confirm = (countryCode, lat, lng) => host.call('confirmPin', { countryCode, pin: { lat, lng } });
    await refused(republish({ countryCode: 'FR' }), 'pin_elsewhere');
    const [tangier, ceuta, woodlands] = [
      [35.77, -5.8],
      [35.885, -5.33],
      [1.44, 103.77],
    ];
    await refused(confirm('ES', ...tangier), 'pin_elsewhere');
    await confirm('MA', ...tangier);
    await confirm('ES', ...ceuta);
    await confirm('SG', ...woodlands);
  });

  test('in a guarded country takes requests only and hides its host until they accept', async () => {
    const { guest } = scene;
    const pin = { lat: 31.63, lng: -7.99 };
    const riad = {
      listingId: await host.publish({ pin, city: 'Marrakesh', countryCode: 'MA', lgbtqOwned: true }),
    };
    const question = await guest.call('getThread', await guest.call('askHost', riad));
    const seen = [await guest.call('getStay', riad), await scene.search(pin), question];
    expect(seen[1]).toMatchObject([{ instantBook: false }]);
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Hollis|lgbtqOwned|${host.uid}`));
    expect(await scene.search({ ...pin, lgbtqOwned: true })).toEqual([]);

    const request = await guest.book(riad.listingId, june(12, 15));
    const names = async () => {
      await scene.deliverEvents();
      return [await scene.view(request), await guest.call('getThread', { threadId: request.id })].map(
        ({ other }) => other.name,
      );
    };
    expect([request.status, await names()]).toEqual(['requested', ['', '']]);
    await host.call('answerRequest', { bookingId: request.id, accept: true });
    expect(await names()).toEqual(['Hollis', 'Hollis']);
  });
});

describe('photos', () => {
  const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

  test('come out upright and without metadata in every size', async () => {
    const sideways = await blank(2_000, 1_000)
      .withExif({
        IFD0: { Artist: 'Legal Name' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 29/1 46/1' },
      })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Legal Name')).toBe(true);
    const id = await upload(sideways);
    for (const [size, height] of Object.entries({ small: 320, card: 720, full: 1_600 })) {
      const { bytes, isPublic } = await scene.download(`/photos/${id}/${size}`);
      const { exif, xmp, iptc, icc, orientation, ...picture } = await sharp(bytes).metadata();
      expect([exif, xmp, iptc, icc, orientation, isPublic].filter(Boolean)).toEqual([]);
      expect(picture).toMatchObject({ width: height / 2, height });
    }
  });

  test('that are corrupt, too large or too many are refused by name', async () => {
    const photo = await samplePhoto();
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['', '<html></html>', drawing, photo.subarray(0, photo.length / 2)])
      await refused(upload(Buffer.from(bytes)), 'photo_unreadable');
    await refused(upload(Buffer.alloc(5 * MEGABYTE + 3)), 'photo_too_large');
    await refused(
      upload(await blank(8_000, 6_500).jpeg({ optimiseCoding: false }).toBuffer()),
      'photo_too_large',
    );
    await host.edit(listingId, { photos: Array.from({ length: 20 }, (_, index) => `photo${index}`) });
    await refused(upload(photo), 'too_many_photos');
    await refused(upload(photo, 'unknown'), 'too_many_photos');
    await upload(photo, 'photo7');
    expect(await scene.all('photos')).toHaveLength(2);
  });

  test('are erased once neither the draft nor the live listing shows them', async () => {
    const kept = async () => (await scene.all('photos')).map(({ id }) => id).sort();
    const [old] = (await shown()).photos;
    const [fresh, stray] = [await upload(await samplePhoto()), await upload(await samplePhoto())];
    await host.edit(listingId, { photos: [fresh] });
    await host.call('discardPhoto', { listingId, photoId: old });
    expect(await kept()).toEqual([old, fresh, stray].sort());
    await host.call('publishListing', { listingId });
    await scene.skipTo('2027-06-03T00:00:00Z');
    expect(await kept()).toEqual([fresh]);
    expect(await scene.all('photoBytes')).toHaveLength(3);
  });

  test('are erased when they leave a draft weeks later and the app never says so', async () => {
    const [{ photos }, extra] = [await shown(), await upload(await samplePhoto())];
    await host.edit(listingId, { photos: [...photos, extra] });
    await scene.skipTo('2027-06-20T00:00:00Z');
    expect(await scene.all('photos')).toHaveLength(2);
    await host.edit(listingId, { photos });
    await scene.skipTo('2027-06-28T00:00:00Z');
    expect(await scene.all('photos')).toMatchObject([{ id: photos[0] }]);
  });

  test.each(['publishListing', 'setListingStatus'])(
    'are erased even if %s stops right after its change',
    async (name) => {
      const [old] = (await shown()).photos;
      await host.edit(listingId, { photos: [await upload(await samplePhoto())] });
      // The first write is the rate limit's.
      await runWithFault(scene.ctx, { kind: 'crash', step: 'write', after: 1 }, (ctx) =>
        callAs(ctx, host.uid, name, { listingId, status: 'removed' }),
      );
      expect((await scene.download(`/photos/${old}/card`)).isPublic).toBe(false);
      await scene.runJobs();
      await refused(scene.download(`/photos/${old}/card`), 'not_found');
    },
  );

  test("of someone else's listing can be neither published, copied nor discarded", async () => {
    const [other, { photos }] = [await scene.member(), await shown()];
    const theirs = { listingId: await other.draft({ photos }) };
    await refused(other.call('publishListing', theirs), 'listing_incomplete', {
      faults: [{ problem: 'photo_lost' }],
    });
    expect(
      (await other.call('openDraft', await other.call('duplicateListing', theirs))).draft.photos,
    ).toEqual([]);
    await other.edit(theirs.listingId, { photos: [] });
    await other.call('discardPhoto', { ...theirs, photoId: photos[0] });
    expect((await scene.download(`/photos/${photos[0]}/small`)).type).toBe('image/webp');
  });

  test('of a person are never cached, and go when they are replaced or removed', async () => {
    const { guest } = scene;
    const base64 = (await samplePhoto()).toString('base64');
    const choose = async () => {
      await guest.call('setProfilePhoto', { base64 });
      return (await scene.ctx.store.users.doc(guest.uid).get()).get('photoUrl');
    };
    const [first, second] = [await choose(), await choose()];
    await refused(scene.download(first), 'not_found');
    expect((await scene.download(second)).isPublic).toBe(false);
    // As when the slower of two simultaneous uploads finishes.
    await replaceProfilePhoto(scene.ctx, guest.uid, first.split('/')[2]);
    expect((await scene.download(second)).type).toBe('image/webp');
    await guest.call('removeProfilePhoto');
    await refused(scene.download(second), 'not_found');
  });
});
