import { bookAs, callAs } from '../../../dev/actors';
import { openWorld } from '../../support/world';
import { FEED } from '../props';
import { restore } from './documents';
import { documents, ids, savedAt } from './format-1.json';

/** A new world that holds the saved sample, at the time it was saved. make.ts tells its story. */
export async function openSample() {
  const world = await openWorld({ now: savedAt });
  world.ctx.ports.fetchFeed = async () => FEED;
  await restore(world.ctx, documents);
  const [guest, host, agent, stranger] = [ids.guest, ids.host, ids.agent, ids.stranger].map((uid) => ({
    uid,
    call: (operation, input = {}) => callAs(world.ctx, uid, operation, input),
    book: (listingId, wish) => bookAs(world.ctx, uid, { listingId, ...wish }),
  }));
  return { world, ids, guest, host, agent, stranger };
}
