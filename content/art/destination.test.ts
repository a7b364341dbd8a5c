import { describe, expect, it } from 'vitest';
import { destinations } from '../destinations';
import { drawDestination } from './destination';
import { expectWholePicture } from './testing/expectWholePicture';
import { lookalikes } from './testing/lookalikes';

const ids = destinations.map(({ id }) => id);

describe('drawDestination', () => {
  it.each(ids)('fills the frame for %s', (id) => expectWholePicture(drawDestination(id)));

  it('gives every destination a picture of its own', async () => {
    expect(await lookalikes(ids, drawDestination)).toEqual([]);
  });

  it('refuses an unknown destination', () => {
    expect(() => drawDestination('atlantis')).toThrow('atlantis');
  });
});
