import { useTranslation } from 'react-i18next';
import { lastFreeCancellationDay } from '@domain/bookings/stayRules';
import type { StayDate } from '@domain/dates';
import { pointsEarned, tripRedemption } from '@domain/money/points';
import type { Quote } from '@domain/money/quote';
import type { StayView } from '@domain/operations/search';
import { Section } from '@/components/Card';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { CancellationTerms } from '@/components/stay/Notices';
import { PriceBreakdown } from '@/components/stay/Price';
import { useFormat } from '@/hooks/useFormat';

interface CheckoutPriceProps {
  view: StayView;
  checkIn: StayDate;
  quote: Quote;
  balance: number;
  locked: boolean;
  onOfferPoints(points: number): void;
}

export function CheckoutPrice({
  view: { listing, clock },
  checkIn,
  quote,
  balance,
  locked,
  onOfferPoints,
}: CheckoutPriceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { subtotal, currency } = quote;
  const { pointsRedeemed: points, pointsDiscount } = quote.pointsRedeemed
    ? quote
    : tripRedemption(balance, subtotal, currency);
  const amount = format.money(pointsDiscount, currency);
  return (
    <Section title={t('stay.price')}>
      <PriceBreakdown quote={quote} />
      <Toggle
        icon="star-four-points-outline"
        title={t('checkout.redeem')}
        detail={points ? t('checkout.redeemDetail', { points, amount }) : t('checkout.noPoints')}
        disabled={!points || locked}
        value={quote.pointsRedeemed > 0}
        onChange={(on) => onOfferPoints(on ? balance : 0)}
      />
      <Row
        icon="hand-heart-outline"
        title={t('checkout.donation', { amount: format.money(quote.ngoAmount, currency) })}
        detail={t('checkout.donationDetail')}
      />
      <Row
        icon="gift-outline"
        title={t('checkout.earn', { count: pointsEarned(subtotal, currency, listing.kind).total })}
      />
      <CancellationTerms
        checkIn={checkIn}
        city={listing.city}
        isFree={clock.date <= lastFreeCancellationDay(checkIn)}
      />
    </Section>
  );
}
