import { pick } from '@domain/pick';
import type { Handler } from '../core/callers';
import { stamp } from '../core/context';
import { derivedId } from '../core/ids';
import { pageOf } from '../core/paging';
import { amend, need, readAll, readQuery } from '../core/store';

export const listAllOffers: Handler<'listAllOffers'> = (ctx, { cursor }) =>
  pageOf(ctx.store.voucherOffers, 'createdAt', cursor);

export const createOffer: Handler<'createOffer'> = async (ctx, offer) => {
  const ref = ctx.store.voucherOffers.doc();
  await ref.set({ ...offer, id: ref.id, active: true, remaining: 0, createdAt: stamp(ctx) });
  return { offerId: ref.id };
};

export const setOfferActive: Handler<'setOfferActive'> = (ctx, { offerId, active }) =>
  amend(ctx.store.voucherOffers.doc(offerId), { active });

/** A voucher is stored under its partner and code, so pasting a list twice adds nothing twice. */
export const addVoucherCodes: Handler<'addVoucherCodes'> = (ctx, { offerId, codes }) =>
  ctx.db.runTransaction(async (tx) => {
    const offer = await need(ctx.store.voucherOffers.doc(offerId), tx);
    const refOf = (code: string) => ctx.store.vouchers.doc(derivedId(offer.partnerName, code));
    const distinct = [...new Set(codes)];
    const known = await readAll(distinct.map(refOf), tx);
    const fresh = distinct.filter((_, index) => !known[index]);

    for (const code of fresh) {
      tx.create(refOf(code), {
        ...pick(offer, 'partnerName', 'pointsCost', 'valueMinor', 'currency'),
        id: refOf(code).id,
        offerId,
        code,
        status: 'available',
        userId: null,
        entryId: null,
        issuedAt: null,
      });
    }
    tx.update(ctx.store.voucherOffers.doc(offerId), { remaining: offer.remaining + fresh.length });
    return { added: fresh.length };
  });

export const listAllDestinations: Handler<'listAllDestinations'> = async (ctx) => ({
  destinations: await readQuery(ctx.store.destinations.orderBy('rank')),
});

export const setFeatured: Handler<'setFeatured'> = (ctx, { destinationId, featured }) =>
  amend(ctx.store.destinations.doc(destinationId), { featured });
