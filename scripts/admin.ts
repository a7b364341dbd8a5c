import { email } from '@domain/operations/fields';
import type { Context } from '@server/core/context';
import { sweep } from '@server/core/paging';
import { contextSource } from '@server/openContext';
import { markStale, refreshIndex } from '@server/search/upkeep';
import { setStaffRole } from '@server/support/staffRole';
import { loadDestinations } from './destinations';
import { ASSETS_DIR } from './functions-bundle';

const USAGE =
  'Usage: GCLOUD_PROJECT=<project> npm run admin -- grant EMAIL | revoke EMAIL | destinations | reindex';

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

async function changeRole(ctx: Context, typed: string | undefined, staff: boolean) {
  const address = email.safeParse(typed).data ?? fail(USAGE);
  if (!(await setStaffRole(ctx, address, staff)))
    fail(`${address} has no account. They need to sign in once first.`);
  return `${address} is ${staff ? 'now' : 'no longer'} staff.`;
}

const commands: Record<string, (ctx: Context, argument?: string) => Promise<string>> = {
  grant: (ctx, address) => changeRole(ctx, address, true),
  revoke: (ctx, address) => changeRole(ctx, address, false),
  destinations: async (ctx) => `Loaded ${await loadDestinations(ctx)} destinations.`,
  async reindex(ctx) {
    const { done, failed } = await sweep('reindexing', ctx.store.hostListings, async (listing) => {
      await ctx.db.runTransaction(async (tx) => markStale(ctx, tx, listing.id, listing));
      await refreshIndex(ctx, listing.id);
    });
    return `Indexed ${done} listings again; ${failed} failed.`;
  },
};

async function main([name = '', argument]: string[]) {
  const command = (process.env.GCLOUD_PROJECT && commands[name]) || fail(USAGE);
  const ctx = await contextSource({}, { assetsDir: ASSETS_DIR, issuer: [], adapterTimeoutMs: Infinity })();
  console.log(await command(ctx, argument));
}

void main(process.argv.slice(2));
