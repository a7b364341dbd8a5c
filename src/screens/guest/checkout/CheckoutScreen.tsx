import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { paymentMethods, type PaymentMethod } from '@domain/bookings/booking';
import { lastFreeCancellationDay, nightsOf, objectionTo, type StayDates } from '@domain/bookings/stayRules';
import { isRefusal } from '@domain/errors';
import { limits } from '@domain/limits';
import { pointsEarned, tripRedemption } from '@domain/money/points';
import { makeQuote, NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import type { StayView } from '@domain/operations/search';
import { Action } from '@/components/Action';
import { Card, Section } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { Field } from '@/components/Field';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/Loaded';
import { Row, Toggle } from '@/components/Row';
import { Callout, ErrorNote } from '@/components/Status';
import { CancellationTerms, LawNotice } from '@/components/stay/Notices';
import { PriceBreakdown } from '@/components/stay/Price';
import { StayLine } from '@/components/stay/StayLine';
import { Small } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useOperation';
import { datesIn, guestsIn } from '../search/params';
import { CardForm, cardFrom, emptyCard } from './CardForm';
import { ChangeDates } from './ChangeDates';
import { usePayment } from './usePayment';

function Checkout({
  user,
  view,
  dates,
  guests,
}: MemberProps & { view: StayView; dates: StayDates; guests: number }) {
  const { listing, clock } = view;
  const { t } = useTranslation();
  const format = useFormat();
  // Fixed when the switch is turned on: the balance itself drops as soon as the points are held.
  const [pointsOffered, setPointsOffered] = useState(user.settings.redeemOnNextTrip ? user.pointsBalance : 0);
  const [method, setMethod] = useState<PaymentMethod>('card');
  const [keepPrivate, setKeepPrivate] = useState(false);
  const [note, setNote] = useState('');
  const card = useForm({ defaultValues: emptyCard });

  const quote = makeQuote(listing, nightsOf(dates), guests, pointsOffered);
  const money = (amount: number) => format.money(amount, quote.currency);
  const redemption = quote.pointsRedeemed
    ? quote
    : tripRedemption(user.pointsBalance, quote.subtotal, quote.currency);
  const payment = usePayment({ listingId: listing.id, ...dates, guests, note, keepPrivate }, quote);
  // Taken nights are left to the server: after a lost reply, the guest's own booking would look like a clash.
  const objection = objectionTo({ ...dates, guests }, listing, [], clock);
  const total = money(quote.total);

  const footer = (
    <>
      <ErrorNote error={objection ?? payment.error} />
      {(objection || isRefusal(payment.error, 'dates_taken')) && (
        <ChangeDates view={view} guests={guests} onChanged={payment.reset} />
      )}
      <Action
        online
        icon="lock-outline"
        busy={payment.busy}
        disabled={objection !== null || note.length > limits.message}
        label={listing.instantBook ? t('checkout.pay', { total }) : t('checkout.request', { total })}
        onPress={
          method === 'card'
            ? card.handleSubmit((typed) => payment.run(cardFrom(typed)))
            : () => payment.run(null)
        }
      />
      {!listing.instantBook && <Small centred>{t('checkout.onlyIfAccepted')}</Small>}
    </>
  );

  return (
    <Screen title={t('checkout.title')} parent={`/stays/${listing.id}`} footer={footer}>
      <Card>
        <StayLine
          title={listing.title}
          cover={listing.photos[0]}
          coverHash={listing.coverHash}
          lines={[format.stay(dates), `${listing.city} · ${t('stay.guests', { count: guests })}`]}
        />
      </Card>
      <LawNotice countryCode={listing.countryCode} />
      <Section title={t('stay.price')}>
        <PriceBreakdown quote={quote} />
        <Toggle
          icon="star-four-points-outline"
          title={t('checkout.redeem')}
          disabled={!redemption.pointsRedeemed || payment.busy}
          value={quote.pointsRedeemed > 0}
          onChange={(on) => setPointsOffered(on ? user.pointsBalance : 0)}
          detail={
            redemption.pointsRedeemed
              ? t('checkout.redeemDetail', {
                  points: redemption.pointsRedeemed,
                  amount: money(redemption.pointsDiscount),
                })
              : t('checkout.noPoints')
          }
        />
        <Row
          icon="hand-heart-outline"
          title={t('checkout.donation', { amount: money(quote.ngoAmount) })}
          detail={t('checkout.donationDetail')}
        />
        <Row
          icon="gift-outline"
          title={t('checkout.earn', {
            count: pointsEarned(quote.subtotal, quote.currency, listing.kind).total,
          })}
        />
        <CancellationTerms
          checkIn={dates.checkIn}
          city={listing.city}
          isFree={clock.date <= lastFreeCancellationDay(dates.checkIn)}
        />
      </Section>
      <Card>
        <Toggle
          icon="eye-off-outline"
          title={t('private.keep')}
          detail={t('private.keepDetail')}
          value={keepPrivate}
          onChange={setKeepPrivate}
        />
        {!listing.instantBook && (
          <Field
            multiline
            label={t('checkout.note')}
            value={note}
            onChangeText={setNote}
            limit={limits.message}
          />
        )}
      </Card>
      <Section title={t('checkout.payment')}>
        <Callout
          tone="info"
          icon="shield-check-outline"
          text={t('checkout.descriptor', { descriptor: NEUTRAL_DESCRIPTOR })}
        />
        {payment.hasApplePay && (
          <Choice
            fill
            label={t('checkout.payment')}
            options={paymentMethods}
            labelOf={(option) => t(`methods.${option}`)}
            iconOf={(option) => (option === 'card' ? 'credit-card-outline' : 'apple')}
            value={method}
            onChange={setMethod}
          />
        )}
        {method === 'card' && <CardForm control={card.control} />}
      </Section>
    </Screen>
  );
}

export function CheckoutScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const answer = useRead('getStay', { listingId: params.id }, { refetchOnWindowFocus: false });
  const dates = datesIn(params);
  if (!dates) return <Redirect href={`/stays/${params.id}`} />;
  if (answer.data) return <Checkout user={user} view={answer.data} dates={dates} guests={guestsIn(params)} />;
  return (
    <Screen title={t('checkout.title')} parent="/">
      <Loaded answer={answer}>{() => null}</Loaded>
    </Screen>
  );
}
