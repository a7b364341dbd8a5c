import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hasPassed, wasCaptured, type Booking } from '@domain/bookings/booking';
import { centreOf } from '@domain/listings/listing';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Callout } from '@/components/Status';
import { BookingMoney, Timeline } from '@/components/booking/BookingRecord';
import { OutOfSight } from '@/components/booking/PrivateTrips';
import { Countdown, RequestAnswer } from '@/components/booking/RequestAnswer';
import { TripCard } from '@/components/booking/TripCard';
import { Screen } from '@/components/layouts/Screen';
import { CancellationTerms } from '@/components/stay/Notices';
import { HouseRules, Tips } from '@/components/stay/Tips';
import { placeParams, tripParams } from '../search/params';
import { showResults } from '../search/showResults';
import { BookingActions, Contact } from './BookingActions';
import { Directions } from './Directions';
import { Invoices } from './Invoices';
import { useBooking } from './useBooking';

const LET_DOWNS = [
  'host_cancelled',
  'staff_cancelled',
  'declined',
  'expired',
  'request_closed',
  'capture_failed',
];

function OtherStays({ booking, now }: { booking: Booking; now: Date }) {
  const { t } = useTranslation();
  const { stay, timeline, guests } = booking;
  const letDown = timeline.find(({ type }) => LET_DOWNS.includes(type));
  if (!letDown || hasPassed(booking.cancellableUntil, now)) return null;
  const place = placeParams({
    ...centreOf(stay),
    name: stay.city,
    countryCode: stay.countryCode,
    kind: 'town',
    radiusKm: 20,
  });
  return (
    <>
      <Callout
        tone="waiting"
        icon="information-outline"
        text={[t(`events.${letDown.type}`), booking.cancelReason].filter(Boolean).join(': ')}
      />
      <Action
        icon="magnify"
        label={t('booking.otherStays')}
        onPress={() => showResults({ ...place, ...tripParams(booking, guests) })}
      />
    </>
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const { answer, skew, now, hidden } = useBooking();
  return (
    <Screen
      title={t('booking.title')}
      subtitle={hidden ? undefined : (answer.data?.booking.reference ?? '')}
      parent={answer.data?.role === 'host' ? '/host' : '/trips'}
      savedAt={answer.dataUpdatedAt}
    >
      <Loaded answer={answer}>
        {(view) => {
          if (hidden) return <OutOfSight />;
          const { booking } = view;
          const isGuest = view.role === 'guest';
          const isAhead = isGuest && (booking.status === 'confirmed' || booking.status === 'requested');
          return (
            <>
              <TripCard booking={booking} onPress={() => router.push(`/stays/${booking.listingId}`)} />
              {booking.status === 'requested' && <Countdown booking={booking} skew={skew} />}
              {booking.status === 'requested' && !isGuest && <RequestAnswer booking={booking} />}
              {isGuest && <OtherStays booking={booking} now={now} />}
              {isGuest && <Directions view={view} now={now} />}
              <Contact view={view} now={now} />
              <BookingActions view={view} now={now} />
              <BookingMoney booking={booking} withHostShare={!isGuest} />
              {isAhead && !hasPassed(booking.cancellableUntil, now) && (
                <Card>
                  <CancellationTerms
                    checkIn={booking.checkIn}
                    city={booking.stay.city}
                    isFree={!hasPassed(booking.freeCancellationUntil, now)}
                  />
                </Card>
              )}
              {isGuest && wasCaptured(booking) && <Invoices bookingId={booking.id} />}
              {isAhead && <Tips tips={booking.stay.tips} />}
              {isAhead && <HouseRules {...booking.stay} />}
              <Timeline booking={booking} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
