import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { paymentMethods, type PaymentMethod } from '@domain/bookings/booking';
import { nightsOf, objectionTo, type StayDates } from '@domain/bookings/stayRules';
import { isRefusal } from '@domain/errors';
import { limits } from '@domain/limits';
import { makeQuote, NEUTRAL_DESCRIPTOR } from '@domain/money/quote';
import type { StayView } from '@domain/operations/search';
import { Action } from '@/components/Action';
import { Card, Section } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { Field } from '@/components/Field';
import { Loaded } from '@/components/Loaded';
import { Callout, ErrorNote } from '@/components/Status';
import { Toggle } from '@/components/Toggle';
import { Small } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { LawNotice } from '@/components/stay/Notices';
import { StayLine } from '@/components/stay/StayLine';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useOperation';
import { useRoomForAside } from '@/hooks/useWide';
import type { MemberProps } from '@/screens/membersOnly';
import { datesIn, guestsIn } from '../search/params';
import { CardForm, cardFrom, emptyCard } from './CardForm';
import { ChangeDates } from './ChangeDates';
import { CheckoutPrice } from './CheckoutPrice';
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
  const roomy = useRoomForAside();
  // Fixed when the switch is turned on: the balance itself drops as soon as the points are held.
  const [pointsOffered, setPointsOffered] = useState(user.settings.redeemOnNextTrip ? user.pointsBalance : 0);
  const [method, setMethod] = useState<PaymentMethod>('card');
  const [keepPrivate, setKeepPrivate] = useState(false);
  const [note, setNote] = useState('');
  const card = useForm({ defaultValues: emptyCard });

  const quote = makeQuote(listing, nightsOf(dates), guests, pointsOffered);
  const payment = usePayment({ listingId: listing.id, ...dates, guests, note, keepPrivate }, quote);
  // Taken nights are left to the server: after a lost reply, the guest's own booking would look like a clash.
  const objection = objectionTo({ ...dates, guests }, listing, [], clock);
  const total = format.money(quote.total, quote.currency);
  const price = (
    <CheckoutPrice
      view={view}
      checkIn={dates.checkIn}
      quote={quote}
      balance={user.pointsBalance}
      locked={payment.busy}
      onOfferPoints={setPointsOffered}
    />
  );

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
    <Screen
      title={t('checkout.title')}
      parent={`/stays/${listing.id}`}
      footer={footer}
      aside={roomy && price}
    >
      <Card>
        <StayLine
          title={listing.title}
          cover={listing.photos[0]}
          coverHash={listing.coverHash}
          lines={[format.stay(dates), `${listing.city} · ${t('stay.guests', { count: guests })}`]}
        />
      </Card>
      <LawNotice countryCode={listing.countryCode} />
      {!roomy && price}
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
