/** Every reason for which Porchlight says no. The server sends the code and the app translates it. */
export const errorCodes = [
  // any operation
  'invalid_input',
  'unknown_operation',
  'sign_in_required',
  'session_ended',
  'account_suspended',
  'forbidden',
  'not_found',
  'rate_limited',
  'not_configured',
  'busy',
  'offline',
  'unexpected',
  // accounts
  'code_wrong',
  'code_expired',
  'code_locked',
  'too_many_codes',
  'delivery_failed',
  'social_refused',
  'phone_invalid',
  'payout_account_invalid',
  'deletion_blocked',
  // dates and booking
  'dates_invalid',
  'dates_past',
  'dates_too_far',
  'dates_taken',
  'stay_too_short',
  'stay_too_long',
  'notice_needed',
  'too_many_guests',
  'own_listing',
  'listing_unavailable',
  'price_changed',
  'too_many_requests',
  'request_reused',
  'payment_failed',
  'payment_pending',
  'request_expired',
  'already_answered',
  'already_cancelled',
  'cancel_too_late',
  'refund_changed',
  'refund_too_large',
  // hosting
  'listing_incomplete',
  'pledge_required',
  'listing_taken_down',
  'place_unknown',
  'pin_elsewhere',
  'photo_unreadable',
  'photo_too_large',
  'too_many_photos',
  'nights_booked',
  'calendar_unreadable',
  'calendar_is_web_page',
  'calendar_too_large',
  'calendar_too_complex',
  'feed_not_public',
  'feed_unreachable',
  'too_many_feeds',
  // after the stay
  'review_not_open',
  'review_too_late',
  'review_exists',
  'reply_exists',
  'points_too_few',
  'cashback_too_small',
  'payout_details_missing',
  'voucher_sold_out',
  // support
  'cannot_message',
  'ticket_taken',
] as const;

export type ErrorCode = (typeof errorCodes)[number];

export const isErrorCode = (value: unknown): value is ErrorCode => errorCodes.includes(value as ErrorCode);

/** An expected "no". `facts` fill in the translated message, such as the limit that was passed. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly facts: Record<string, unknown> = {},
  ) {
    super(code);
    this.name = 'Refusal';
  }
}

export function refuse(code: ErrorCode, facts?: Record<string, unknown>): never {
  throw new Refusal(code, facts);
}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
