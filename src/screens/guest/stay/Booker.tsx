import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lastFreeCancellationDay, nightsOf, objectionTo, type StayDates } from '@domain/bookings/stayRules';
import { makeQuote } from '@domain/money/quote';
import type { StayView } from '@domain/operations/search';
import type { StayCard } from '@domain/search/search';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { Stepper } from '@/components/Stepper';
import { Bold, Note, Small } from '@/components/Type';
import { StayPicker } from '@/components/calendar/StayPicker';
import { CancellationTerms } from '@/components/stay/Notices';
import { PriceBreakdown } from '@/components/stay/Price';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/stores/session';
import { tripParams } from '../search/params';

interface Trip {
  dates: StayDates | null;
  guests: number;
}

function TripPicker({ view: { listing, taken, clock }, dates, guests }: Trip & { view: StayView }) {
  const { t } = useTranslation();
  return (
    <>
      <Note>{t('stay.lengths', { least: listing.minNights, count: listing.maxNights })}</Note>
      <StayPicker
        value={dates}
        onChange={(chosen) => router.setParams(tripParams(chosen, guests))}
        rules={listing}
        taken={taken}
        clock={clock}
      />
      <Stepper
        title={t('explore.guests')}
        value={guests}
        min={1}
        max={listing.maxGuests}
        onChange={(count) => router.setParams(tripParams(dates, count))}
      />
    </>
  );
}

export function Availability({ view, dates, guests }: Trip & { view: StayView }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('explore.when')}>
        <TripPicker view={view} dates={dates} guests={guests} />
      </Section>
      {dates && (
        <Section title={t('stay.price')}>
          <PriceBreakdown quote={makeQuote(view.listing, nightsOf(dates), guests)} />
          <CancellationTerms
            checkIn={dates.checkIn}
            city={view.listing.city}
            isFree={view.clock.date <= lastFreeCancellationDay(dates.checkIn)}
          />
        </Section>
      )}
    </>
  );
}

export function BookingBar({
  card,
  view,
  dates,
  guests,
}: Trip & { card: StayCard; view: StayView | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const signedIn = useSession(({ uid }) => uid !== null);
  const [picking, setPicking] = useState(false);
  const objection =
    view && dates && !view.isOwn && objectionTo({ ...dates, guests }, view.listing, view.taken, view.clock);
  const total = dates && (view ? makeQuote(view.listing, nightsOf(dates), guests).total : card.total);
  const label = card.instantBook ? t('stay.bookNow') : t('stay.request');

  const proceed = () => {
    setPicking(!dates || Boolean(objection));
    if (!dates || objection) return;
    const [checkout, params] = [`/stays/${card.id}/checkout`, tripParams(dates, guests)];
    router.push(
      signedIn
        ? { pathname: checkout, params }
        : { pathname: '/sign-in', params: { ...params, next: checkout } },
    );
  };

  return (
    <>
      <ErrorNote error={objection} />
      <Line wrap spread>
        <Column gap="none" style={styles.price}>
          <Bold>{format.money(total ?? card.nightlyPrice, card.currency)}</Bold>
          <Small>
            {dates && total ? t('stay.inAll', { dates: format.shortStay(dates) }) : t('stay.aNight')}
          </Small>
        </Column>
        {view?.isOwn ? (
          <Action
            grow
            icon="pencil-outline"
            label={t('listings.edit')}
            onPress={() => router.push(`/host/listings/${card.id}`)}
          />
        ) : (
          <Action grow online label={label} disabled={!view} onPress={proceed} />
        )}
      </Line>
      {picking && view && (
        <Sheet
          title={t('explore.when')}
          onClose={() => setPicking(false)}
          footer={
            <>
              <ErrorNote error={objection} />
              <Action
                online
                label={t('common.continue')}
                disabled={!dates || Boolean(objection)}
                onPress={proceed}
              />
            </>
          }
        >
          <TripPicker view={view} dates={dates} guests={guests} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It takes nearly all spare room, so the button is wide only once a long sum has pushed it to a line of its own.
  price: { flexGrow: 100, flexShrink: 1 },
});
