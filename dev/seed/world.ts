import type { Context } from '@server/core/context';
import { loadDestinations } from '../../scripts/destinations';
import { PROJECT_ID } from '../addresses';
import { seedCatalogue } from './catalogue';
import { drawPictures } from './pictures';
import { seedStories } from './stories';

/** Leaves a world that is already there as it is. */
export async function seedWorld(ctx: Context, report: (step: string) => void): Promise<void> {
  const marker = ctx.db.doc('devState/seed');
  const state = (await marker.get()).get('state');
  if (state === 'done') return;
  // A seed that was cut short would trip over its own bookings, so it starts again from nothing.
  if (state === 'started')
    await fetch(
      `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
      { method: 'DELETE' },
    );
  await marker.set({ state: 'started' });

  report('Drawing the pictures');
  const [destinations] = await Promise.all([loadDestinations(ctx), drawPictures(ctx)]);
  report(`Listing stays in ${destinations} destinations`);
  report(`Listed ${await seedCatalogue(ctx)} stays; filling the test accounts`);
  await seedStories(ctx);
  await marker.set({ state: 'done' });
}
