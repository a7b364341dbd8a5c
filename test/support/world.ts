import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { plusDays } from '@domain/dates';
import { emptyDraft } from '@domain/listings/draft';
import { todayIn } from '@domain/zones';
import { jobs, triggers } from '@server/background';
import { postOnce } from '@server/messages/threads';
import { checkInvariants } from '@server/reconciliation/reconcile';
import { postPoints } from '@server/rewards/ledger';
import { setStaffRole } from '@server/support/staffRole';
import { bookAs, callAs, orderFor, signUp } from '../../dev/actors';
import { drawScene } from '../../dev/seed/art/scene';
import { connect } from '../../dev/servers/connect';

export const berlinDraft = {
  ...emptyDraft,
  kind: 'entire',
  title: 'Lilac loft by the canal',
  address: 'Hidden Lane 7, 10999 Berlin',
  arrivalNotes: 'The door code is 4711',
  city: 'Berlin',
  countryCode: 'DE',
  pin: { lat: 52.496123, lng: 13.422456 },
  pinConfirmed: true,
  maxGuests: 4,
  currency: 'EUR',
  nightlyPrice: '100',
  cleaningFee: '20',
};

let photo;
export const samplePhoto = () =>
  (photo ??= sharp(Buffer.from(drawScene('living', 0)))
    .resize(480)
    .jpeg()
    .toBuffer());

/**
 * The real operations and jobs, run in this process against the emulators, with a clock of their own. Without a
 * project id the world is a new, empty project in which no trigger fires by itself.
 */
export async function openWorld({ projectId = `demo-${randomUUID().slice(0, 8)}`, now = undefined } = {}) {
  let offset = now ? Date.parse(now) - Date.now() : 0;
  const ctx = { ...(await connect(projectId)), now: () => new Date(Date.now() + offset) };

  async function member(name = 'Alex', email = `${randomUUID()}@porchlight.test`) {
    const uid = await signUp(ctx, email, { displayName: name });
    const call = (operation, input = {}) => callAs(ctx, uid, operation, input);
    const edit = (listingId, draft) => ctx.store.drafts.doc(listingId).set({ draft }, { merge: true });
    async function draft(changes = {}) {
      const { listingId } = await call('startListing');
      const { photoId } = await call('addListingPhoto', {
        listingId,
        base64: (await samplePhoto()).toString('base64'),
      });
      await edit(listingId, { ...berlinDraft, photos: [photoId], ...changes });
      return listingId;
    }
    return {
      uid,
      email,
      name,
      call,
      edit,
      draft,
      async publish(changes = {}) {
        const listingId = await draft(changes);
        await call('publishListing', { listingId, acceptPledge: true });
        return listingId;
      },
      order: (listingId, wish) => orderFor(ctx, uid, { listingId, ...wish }),
      book: (listingId, wish) => bookAs(ctx, uid, { listingId, ...wish }),
      givePoints: (delta) =>
        ctx.db.runTransaction(async (tx) =>
          postPoints(ctx, tx, uid, null, [{ id: randomUUID(), reason: 'earn', delta }]),
        ),
      points: async () => (await ctx.store.users.doc(uid).get()).data().pointsBalance,
      async say(threadId, body) {
        const id = randomUUID();
        await postOnce(ctx, { id, threadId, senderId: uid, body, sentAt: Timestamp.now() });
        await triggers.onMessage.run(ctx, { threadId, id });
        return id;
      },
    };
  }

  return {
    ctx,
    projectId,
    member,
    visitor: { call: (operation, input = {}) => callAs(ctx, null, operation, input) },
    async staff(name = 'Agent') {
      const agent = await member(name);
      await setStaffRole(ctx, agent.email, true);
      return agent;
    },
    advance: (milliseconds) => void (offset += milliseconds),
    setTime: (instant) => void (offset = Date.parse(instant) - Date.now()),
    /** A stay that starts so many days from the world's today. */
    dates(inDays, nights = 3) {
      const checkIn = plusDays(todayIn('UTC', ctx.now()), inDays);
      return { checkIn, checkOut: plusDays(checkIn, nights) };
    },
    deliverEvents: () => jobs.sweepEvents.run(ctx),
    async runJobs() {
      for (const job of Object.values(jobs)) if (job !== jobs.reconcile) await job.run(ctx);
    },
    findings: async () => (await checkInvariants(ctx)).findings,
  };
}
