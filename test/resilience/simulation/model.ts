import { pointUnitOf } from '@domain/money/currencies';

// The rules of booking, written a second time from the product's promises. It shares no logic with the server.

const DAY = 86_400_000;
export const START = Date.parse('2031-03-20T09:00:00Z');
export const STARTING_POINTS = [0, 6_000, 30_000, 12_000, 900];
export const VOUCHER = { cost: 2_500, codes: ['ONE', 'TWO', 'THREE'] };

const berlin = { zone: 'Europe/Berlin', currency: 'EUR' };
export const LISTINGS = [
  { ...berlin, host: 0, kind: 'entire', instant: true, price: 10_000, cleaning: 2_000 },
  { ...berlin, host: 0, kind: 'private_room', instant: false, price: 7_995, cleaning: 0 },
  {
    zone: 'Asia/Tokyo',
    currency: 'JPY',
    host: 1,
    kind: 'villa',
    instant: true,
    price: 10_505,
    cleaning: 333,
  },
];

export const newModel = () => ({
  now: START,
  people: STARTING_POINTS.map((points) => ({ points, gone: false, cancelled: [], withdrawn: [] })),
  listings: LISTINGS.map(() => ({ status: 'published', blocked: [], reviews: 0 })),
  bookings: [],
  vouchers: VOUCHER.codes.length,
});

export function clockAt(model, listing) {
  const [date, time] = new Date(model.now)
    .toLocaleString('sv', { timeZone: LISTINGS[listing].zone })
    .split(' ');
  return { today: Date.parse(date) / DAY, hour: Number(time.slice(0, 2)) };
}

export const nightsFrom = (first, count) => Array.from({ length: count }, (_, night) => first + night);

export const soldNights = (model, listing) =>
  model.bookings
    .filter((booking) => booking.listing === listing)
    .filter(({ status, locked }) => locked || ['requested', 'confirmed', 'completed'].includes(status))
    .flatMap(({ first, nights }) => nightsFrom(first, nights));

export function priceOf(listing, nights, offered) {
  const { price, cleaning, currency } = LISTINGS[listing];
  const unit = pointUnitOf(currency);
  const subtotal = price * nights;
  const fee = Math.round((subtotal * 12) / 100);
  const usable = Math.min(offered, Math.floor((Math.floor(subtotal / 2) * 100) / unit));
  const discount = Math.floor((usable * unit) / 100);
  return {
    subtotal,
    discount,
    points: Math.ceil((discount * 100) / unit),
    total: subtotal + cleaning + fee - discount,
    hostShare: subtotal + cleaning,
    donation: Math.round(fee / 10),
  };
}

const lately = (model, moments) => moments.filter((at) => at > model.now - 30 * DAY).length;
const hasLapsed = (model, booking) => booking.status === 'requested' && booking.madeAt + DAY <= model.now;
const hasEnded = (model, booking) => clockAt(model, booking.listing).today > booking.first + booking.nights;
const involves = (booking, person) => booking.guest === person || LISTINGS[booking.listing].host === person;

function closeRequest(model, booking, status) {
  booking.status = status;
  model.people[booking.guest].points += booking.points;
}

function giveBack(model, booking, wanted, funder) {
  const { back } = booking;
  const amount = Math.min(wanted.total, booking.total - back.total);
  const points = Math.min(wanted.points, booking.points - back.points);
  const discount = Math.min(wanted.discount, booking.discount - back.discount);
  booking.back = {
    total: back.total + amount,
    points: back.points + points,
    discount: back.discount + discount,
  };
  if (funder === 'host') booking.hostShare = Math.max(0, booking.hostShare - amount - discount);
  const takenBack = booking.back.total === booking.total ? booking.earned : 0;
  booking.earned -= takenBack;
  model.people[booking.guest].points += points - takenBack;
}

/** Each changes the model and gives the code with which the server must refuse, if it must. */
const rules = {
  book(model, { key, actor, listing, first, nights, offered, card }) {
    const [guest, { host, instant: listedInstant }] = [model.people[actor], LISTINGS[listing]];
    const instant = listedInstant && lately(model, guest.cancelled) < 3;
    const { today, hour } = clockAt(model, listing);
    const taken = [...soldNights(model, listing), ...model.listings[listing].blocked];
    const open = model.bookings.filter((other) => other.guest === actor && other.status === 'requested');
    if (model.listings[listing].status !== 'published') return 'listing_unavailable';
    if (host === actor) return 'own_listing';
    if (first === today && (!instant || hour >= 18)) return 'notice_needed';
    if (nightsFrom(first, nights).some((night) => taken.includes(night))) return 'dates_taken';
    if (!instant && (open.length >= 5 || lately(model, guest.withdrawn) >= 10)) return 'too_many_requests';
    if (offered > Math.max(0, guest.points)) return 'points_too_few';
    if (card === 'test-declined' || (instant && card !== 'test-ok')) return 'payment_failed';

    const price = priceOf(listing, nights, offered);
    guest.points -= price.points;
    model.bookings.push({
      ...{ key, guest: actor, listing, first, nights, card, ...price },
      status: instant ? 'confirmed' : 'requested',
      charged: instant,
      madeAt: model.now,
      back: { total: 0, points: 0, discount: 0 },
      earned: 0,
    });
  },

  answer(model, { accept }, booking) {
    if (hasLapsed(model, booking)) closeRequest(model, booking, 'expired');
    if (booking.status === 'expired') return 'request_expired';
    if (booking.status !== 'requested') return 'already_answered';
    if (accept && booking.card === 'test-ok') Object.assign(booking, { status: 'confirmed', charged: true });
    else closeRequest(model, booking, 'declined');
  },

  cancel(model, { by }, booking) {
    const guest = model.people[booking.guest];
    if (booking.status === 'requested') {
      if (by === 'host') return 'forbidden';
      if (by === 'guest') guest.withdrawn.push(model.now);
      return closeRequest(model, booking, 'cancelled');
    }
    const daysLeft = booking.first - clockAt(model, booking.listing).today;
    if (!['confirmed', 'completed'].includes(booking.status)) return 'already_cancelled';
    if (by !== 'staff' && daysLeft < 0) return 'cancel_too_late';

    const [subtotal, points, discount] = [booking.subtotal, booking.points, booking.discount].map((whole) =>
      Math.ceil(whole / 2),
    );
    const late = by === 'guest' && daysLeft < 7;
    giveBack(model, booking, late ? { total: subtotal - discount, points, discount } : booking, 'host');
    Object.assign(booking, { status: 'cancelled', locked: by === 'host' });
    if (by !== 'staff' && !late) booking.hostShare = 0;
    if (by === 'guest') guest.cancelled.push(model.now);
  },

  refund(model, { amount, fundedBy }, booking) {
    const left = booking.charged ? booking.total - booking.back.total : 0;
    if (amount > left) return 'refund_too_large';
    giveBack(model, booking, amount === left ? booking : { total: amount, points: 0, discount: 0 }, fundedBy);
  },

  review(model, _, booking) {
    if (booking.reviewed) return 'review_exists';
    if (booking.status !== 'completed') return 'review_not_open';
    if (model.now > booking.completedAt + 14 * DAY) return 'review_too_late';
    booking.reviewed = true;
    model.listings[booking.listing].reviews += 1;
  },

  voucher(model, { actor }) {
    if (model.vouchers === 0) return 'voucher_sold_out';
    if (model.people[actor].points < VOUCHER.cost) return 'points_too_few';
    model.vouchers -= 1;
    model.people[actor].points -= VOUCHER.cost;
  },

  cashback(model, { actor, points }) {
    if (points < 5_000) return 'cashback_too_small';
    if (model.people[actor].points < points) return 'points_too_few';
    model.people[actor].points -= points;
  },

  setNights(model, { listing, first, nights, blocked }) {
    const [state, range] = [model.listings[listing], nightsFrom(first, nights)];
    if (!blocked && soldNights(model, listing).some((night) => range.includes(night))) return 'nights_booked';
    state.blocked = [...state.blocked.filter((night) => !range.includes(night)), ...(blocked ? range : [])];
  },

  setStatus(model, { listing, status }) {
    model.listings[listing].status = status;
  },

  leave(model, { actor }) {
    const theirs = model.bookings.filter((booking) => involves(booking, actor));
    if (theirs.some((booking) => booking.status === 'confirmed' && !hasEnded(model, booking)))
      return 'deletion_blocked';
    model.people[actor].gone = true;
    for (const booking of theirs)
      if (booking.status === 'requested') closeRequest(model, booking, 'cancelled');
  },

  job(model, { name }) {
    for (const booking of model.bookings) {
      if (name === 'expireRequests' && hasLapsed(model, booking)) closeRequest(model, booking, 'expired');
      if (name !== 'completeStays' || booking.status !== 'confirmed' || !hasEnded(model, booking)) continue;
      const { currency, kind } = LISTINGS[booking.listing];
      const base =
        booking.back.total < booking.total ? Math.floor(booking.subtotal / pointUnitOf(currency)) : 0;
      const earned = kind === 'private_room' ? base : 3 * base;
      Object.assign(booking, { status: 'completed', completedAt: model.now, earned });
      model.people[booking.guest].points += earned;
    }
  },

  wait(model, { hours }) {
    model.now += hours * 3_600_000;
  },

  // Neither may change what anyone is owed.
  payOut() {},
  outage() {},
};

export function predict(model, step) {
  if (model.people[step.actor]?.gone) return 'session_ended';
  const booking = model.bookings.find(({ key }) => key === step.key);
  return rules[step.kind](model, step, booking) ?? 'ok';
}
