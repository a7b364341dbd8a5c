import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/Action';
import { OutOfSight } from '@/components/booking/PrivateTrips';
import { TripCard } from '@/components/booking/TripCard';
import { Card, Hero } from '@/components/Card';
import { Screen } from '@/components/layouts/Screen';
import { Empty, Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { PriceBreakdown } from '@/components/stay/Price';

import { useBooking } from './useBooking';

export function ConfirmationScreen() {
  const { t } = useTranslation();
  const { answer, hidden } = useBooking();

  const detail = `/trips/${answer.data?.booking.id}`;
  return (
    <Screen
      title={t('booking.title')}
      footer={
        answer.data &&
        !hidden && <Action label={t('confirmation.view')} onPress={() => router.replace(detail)} />
      }
    >
      <Loaded answer={answer}>
        {({ booking }) => {
          if (hidden) return <OutOfSight />;
          if (booking.status !== 'confirmed' && booking.status !== 'requested')
            return <Redirect href={detail} />;
          return (
            <>
              <Hero>
                {booking.status === 'confirmed' ? (
                  <Empty
                    icon="check"
                    tone="good"
                    title={t('confirmation.booked')}
                    text={t('confirmation.bookedNext')}
                  />
                ) : (
                  <Empty
                    icon="timer-sand"
                    tone="waiting"
                    title={t('confirmation.requested')}
                    text={t('confirmation.requestedNext')}
                  />
                )}
              </Hero>
              <TripCard booking={booking} />
              <Card>
                <Row icon="pound" title={booking.reference} detail={t('booking.reference')} />
                <PriceBreakdown quote={booking} />
              </Card>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
