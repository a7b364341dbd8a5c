import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { todayIn } from '@domain/zones';
import type { Context } from '@server/core/context';
import { chunksOf } from '@server/core/paging';
import { snapshotsOf } from '@server/core/store';
import { portOffsets } from '../addresses';
import { runCommand } from '../servers/command';
import { connect } from '../servers/connect';
import { aimAtEmulators } from '../servers/emulators';
import { SetupProblem } from '../servers/prerequisites';
import { sampleHosts } from './catalogue';
import { staysInCsv } from './csv';
import { loadStays, type SampleStay } from './stays';
import { seedWorld } from './world';

const STAYS_AT_A_TIME = 6_000;

/** A stay that is already there may have bookings, so it is left alone. */
async function newAmong(ctx: Context, stays: SampleStay[]): Promise<SampleStay[]> {
  const calendars = await snapshotsOf(stays.map(({ id }) => ctx.store.calendars.doc(id)));
  return stays.filter((_, index) => !calendars[index]?.exists);
}

runCommand(async () => {
  const { positionals: files } = parseArgs({
    options: { stays: { type: 'boolean' } },
    allowPositionals: true,
  });
  const missing = files.find((file) => !existsSync(file));
  if (missing) throw new SetupProblem(`There is no file ${missing}.`);
  aimAtEmulators(portOffsets.dev);
  await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}`).catch(() =>
    Promise.reject(new SetupProblem('The emulators are not running. Start `npm run dev` first.')),
  );

  const ctx = await connect();
  if (files.length === 0) await seedWorld(ctx, console.log);
  for (const file of files) {
    const { stays, skipped } = staysInCsv(
      readFileSync(file, 'utf8'),
      await sampleHosts(ctx),
      todayIn('UTC', ctx.now()),
    );
    let added = 0;
    for (const chunk of chunksOf(stays, STAYS_AT_A_TIME)) {
      const fresh = await newAmong(ctx, chunk);
      await loadStays(ctx, fresh, { editable: false });
      added += fresh.length;
      if (chunk.length === STAYS_AT_A_TIME) console.log(`${file}: ${added} of ${stays.length}…`);
    }
    console.log(`${file}: ${added} stays added, ${stays.length - added} already there`);
    for (const [reason, count] of Object.entries(skipped)) console.log(`  ${count} skipped: ${reason}`);
  }
});
