import { Timestamp } from 'firebase-admin/firestore';
import { concernsPrivateTrip, type User } from '@domain/accounts/user';
import { DAY, later, MINUTE, type Instant } from '@domain/dates';
import type { Notice } from '@domain/messages/notice';
import { outsideText } from '@domain/messages/wording';
import { stamp, viaAdapter, type Context } from '../core/context';
import { attempt, unlessExists } from '../core/failures';
import { derivedId } from '../core/ids';
import { sweep } from '../core/paging';
import { read, readQuery } from '../core/store';
import { wordsIn } from '../core/words';

const channels = ['push', 'mail', 'sms'] as const;
type Channel = (typeof channels)[number];

const FIRST_RETRY = 2 * MINUTE;
const MOST_TRIES = 10;
const KEPT_FOR = 90 * DAY;

export interface StoredNotice extends Notice {
  unsent: Channel[];
  tries: number;
  retryAt: Instant | null;
  expireAt: Timestamp;
}

async function sendOn(ctx: Context, channel: Channel, notice: Notice, user: User): Promise<void> {
  const t = wordsIn(user.language);
  const [title, key] = [t('appName'), `${notice.id}_${channel}`];
  const body = outsideText(t, notice, channel === 'push' && user.settings.pushDetail);
  const { email, phone } = user;

  if (channel === 'mail')
    await viaAdapter(ctx, 'mail', (mail) => mail.send({ key, to: email, subject: title, body }));
  if (channel === 'sms' && phone)
    await viaAdapter(ctx, 'sms', (sms) => sms.send({ key, to: phone, body: `${title}: ${body}` }));
  if (channel === 'push') {
    const devices = await readQuery(ctx.store.devices.where('userId', '==', user.id));
    await Promise.all(
      devices.map(({ token }) =>
        viaAdapter(ctx, 'push', (push) =>
          push.send({ key: derivedId(key, token), to: token, title, body, path: notice.path }),
        ),
      ),
    );
  }
}

/** Settings are read at each try, so a trip made private in the meantime stays quiet. */
async function send(ctx: Context, notice: StoredNotice, user: User | undefined): Promise<void> {
  const unsent: Channel[] = [];
  if (user && !user.deletionRequestedAt && !concernsPrivateTrip(user, notice)) {
    const wanted = notice.unsent.filter(
      (channel) => ctx.ports[channel] && (user.settings[channel] || notice.kind === 'staff_alert'),
    );
    const sent = await Promise.all(
      wanted.map((channel) => attempt(`sending by ${channel}`, () => sendOn(ctx, channel, notice, user))),
    );
    unsent.push(...wanted.filter((_, index) => !sent[index]));
  }
  const tries = notice.tries + 1;
  const retryAt =
    unsent.length && tries < MOST_TRIES
      ? later(ctx.now(), FIRST_RETRY * 2 ** notice.tries).toISOString()
      : null;
  await ctx.store.notices.doc(notice.id).update({ unsent, tries, retryAt });
}

/** Puts a notice under the bell and sends it out, once for each cause and person. */
export async function notify(
  ctx: Context,
  cause: string,
  content: Omit<Notice, 'id' | 'createdAt'>,
): Promise<void> {
  const user = await read(ctx.store.users.doc(content.userId));
  if (!user || user.deletionRequestedAt) return;
  const notice: StoredNotice = {
    ...content,
    id: derivedId(cause, user.id),
    createdAt: stamp(ctx),
    unsent: [...channels],
    tries: 0,
    retryAt: later(ctx.now(), FIRST_RETRY).toISOString(),
    expireAt: Timestamp.fromDate(later(ctx.now(), KEPT_FOR)),
  };
  if (await unlessExists(ctx.store.notices.doc(notice.id).create(notice))) await send(ctx, notice, user);
}

export const sweepNotices = (ctx: Context) =>
  sweep('resending a notice', ctx.store.notices.where('retryAt', '<=', stamp(ctx)), async (notice) =>
    send(ctx, notice, await read(ctx.store.users.doc(notice.userId))),
  );
