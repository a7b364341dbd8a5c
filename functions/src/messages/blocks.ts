import { needsProtection } from '@domain/laws';
import type { HostListing } from '@domain/listings/listing';
import type { Thread } from '@domain/messages/thread';
import type { Context } from '../core/context';
import { derivedId } from '../core/ids';

const BY_NAME = 'named';

/**
 * A block stops the blocked person everywhere. Its maker meets it only where they made it: at one listing whose
 * host is hidden, or wherever the other is named. Otherwise blocking a hidden host and then trying other listings
 * would show which of those are theirs. firestore.rules repeats this for messages.
 */
export interface Block {
  memberIds: string[];
  blockedBy: string[];
  /** By blocker: listing ids, or `BY_NAME`. One who has no entry meets their block everywhere. */
  madeAt?: Record<string, string[]>;
}

/** Where two people meet: a thread, or a listing that one of them is about to ask after or book. */
type Meeting = Pick<Thread, 'memberIds' | 'listingId' | 'hostHidden'>;

export const meetingAt = ({ id, hostId, countryCode }: HostListing, guestId: string): Meeting => ({
  memberIds: [guestId, hostId],
  listingId: id,
  hostHidden: needsProtection(countryCode),
});

export const blockRef = (ctx: Context, { memberIds }: Pick<Meeting, 'memberIds'>) =>
  ctx.store.blocks.doc(derivedId(...[...memberIds].sort()));

export const hidesOther = (meeting: Meeting, uid: string): boolean =>
  meeting.hostHidden && meeting.memberIds[0] === uid;

/** The listing still counts once its host is named, so that a block made before then can be lifted. */
function placesOf(meeting: Meeting, uid: string): [string, ...string[]] {
  const listing = meeting.listingId ?? '';
  return hidesOther(meeting, uid) ? [listing] : [BY_NAME, listing];
}

export function isBlocking(block: Block | undefined, meeting: Meeting, uid: string): boolean {
  if (!block?.blockedBy.includes(uid)) return false;
  return block.madeAt?.[uid]?.some((place) => placesOf(meeting, uid).includes(place)) ?? true;
}

export const isStopped = (block: Block | undefined, meeting: Meeting, uid: string): boolean =>
  block?.blockedBy.some((id) => id !== uid) || isBlocking(block, meeting, uid);

export function withBlocking(block: Block | undefined, meeting: Meeting, uid: string, on: boolean): Block {
  const here = placesOf(meeting, uid);
  const { [uid]: before = [], ...ofOthers } = block?.madeAt ?? {};
  const places = [...before.filter((place) => !here.includes(place)), ...(on ? [here[0]] : [])];
  const others = block?.blockedBy.filter((id) => id !== uid) ?? [];
  const { memberIds } = meeting;
  return places.length
    ? { memberIds, blockedBy: [...others, uid], madeAt: { ...ofOthers, [uid]: places } }
    : { memberIds, blockedBy: others, madeAt: ofOthers };
}
