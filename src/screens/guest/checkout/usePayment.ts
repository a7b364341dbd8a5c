import { useQuery } from '@tanstack/react-query';

import { isRefusal, refuse } from '@domain/errors';
import { NEUTRAL_DESCRIPTOR, type Quote } from '@domain/money/quote';
import type { Order } from '@domain/operations/trips';
import { useRuntime } from '@/config/runtime';
import { act, useTask } from '@/hooks/useOperation';
import { useRequestId } from '@/hooks/useRequestId';
import type { Card } from '@/ports/cards';
import { forgetSearches } from '@/stores/history';
import { useActivity } from '@/stores/session';
import { goToTop } from '@/utils/navigation';

type Wish = Omit<Order, 'payment' | 'requestId' | 'expectedTotal' | 'redeemPoints'>;

export function usePayment(wish: Wish, quote: Quote) {
  const { cards } = useRuntime();
  const once = useRequestId();
  const hasApplePay =
    useQuery({
      queryKey: ['device', 'applePay'],
      queryFn: async () => cards?.hasApplePay() ?? false,
      networkMode: 'always',
    }).data ?? false;

  /** Without a card it asks Apple Pay. */
  async function pay(card: Card | null) {
    if (!cards) refuse('not_configured');
    const asked = card
      ? cards.tokenize(card)
      : cards.askApplePay({ amount: quote.total, currency: quote.currency }, NEUTRAL_DESCRIPTOR);
    const token = await asked.catch(() => refuse('payment_failed'));
    if (!token) return;
    const payment = { method: card ? 'card' : 'apple_pay', token } as const;
    const order = { ...wish, payment, expectedTotal: quote.total, redeemPoints: quote.pointsRedeemed };
    const { booking } = await once((requestId) => act('bookStay', { ...order, requestId })).catch((error) =>
      // With no answer the card may or may not have been charged, and the guest should hear just that.
      isRefusal(error, 'offline', 'unexpected') ? refuse('payment_pending') : Promise.reject(error),
    );
    if (wish.keepPrivate) forgetSearches();
    useActivity.setState({ tripAtHand: booking.id });
    // The search that led here is taken off the stack too, so that Back cannot lead to paying again.
    goToTop(`/trips/${booking.id}/confirmation`);
  }

  return { ...useTask(pay), hasApplePay };
}
