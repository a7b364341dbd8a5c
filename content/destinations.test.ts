import tzLookup from '@photostructure/tz-lookup';
import { describe, expect, it } from 'vitest';
import { destinations } from './destinations';

describe('destinations', () => {
  it('have unique slugs for ids', () => {
    const ids = destinations.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    for (const id of ids) expect(id).toMatch(/^[a-z]+(-[a-z]+)*$/);
  });

  it('open with places from all over the world', () => {
    const regions = destinations.slice(0, 12).map(({ lat, lng }) => tzLookup(lat, lng).split('/')[0]);
    expect(regions).toEqual(expect.arrayContaining(['Africa', 'America', 'Asia', 'Australia', 'Europe']));
  });

  it.each(destinations)('$name has a short blurb in each of four languages', ({ blurb }) => {
    const sentences = [blurb.en, blurb.es, blurb.fr, blurb.de];
    expect(new Set(sentences).size).toBe(4);
    for (const sentence of sentences) expect(sentence).toMatch(/^.{30,82}\.$/);
  });

  it('read as ordinary travel copy and never promise safety', () => {
    for (const sentence of destinations.flatMap(({ blurb }) => Object.values(blurb))) {
      expect(sentence).not.toMatch(
        /\b(safe|segur|sûr|sicher|gay|queer|lgbt|lesb|schwul|pride|orgullo|fierté)/i,
      );
    }
  });
});
