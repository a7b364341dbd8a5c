import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/Action';
import { PrivateTripsSwitch } from '@/components/booking/PrivateTrips';
import { TripCard } from '@/components/booking/TripCard';
import { Section } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Callout } from '@/components/Status';
import { useFormat } from '@/hooks/useFormat';
import { useInSight } from '@/hooks/useInSight';
import { useRead } from '@/hooks/useOperation';
import { useSignOut } from '@/hooks/useSignOut';
import { call } from '@/services/calls.service';
import { flash } from '@/utils/flash';

export function DeletionScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [inSight, signOut] = [useInSight(), useSignOut()];
  const answer = useRead('previewDeletion', {}, { staleTime: 0 });
  const [confirming, setConfirming] = useState(false);
  const erase = async () => {
    await call('deleteAccount', {});
    await signOut();
    flash(t('deletion.done'));
  };
  return (
    <Screen
      title={t('deletion.title')}
      parent="/profile"
      footer={
        answer.data?.blocking.length === 0 && (
          <Action online danger label={t('deletion.title')} onPress={() => setConfirming(true)} />
        )
      }
    >
      <Loaded answer={answer}>
        {({ blocking, points, unpaid }) =>
          blocking.length > 0 ? (
            <>
              <Callout tone="bad" icon="calendar-lock-outline" text={t('errors.deletion_blocked')} />
              {blocking
                .filter(({ id }) => inSight({ bookingId: id }))
                .map((booking) => (
                  <TripCard
                    key={booking.id}
                    booking={booking}
                    onPress={() => router.push(`/trips/${booking.id}`)}
                  />
                ))}
              <PrivateTripsSwitch />
            </>
          ) : (
            <Section title={t('deletion.what')}>
              <Row icon="flash-outline" title={t('deletion.now')} detail={t('deletion.nowDetail')} />
              <Row icon="eraser" title={t('deletion.soon')} detail={t('deletion.soonDetail')} />
              <Row icon="book-outline" title={t('deletion.kept')} detail={t('deletion.keptDetail')} />
              <Row
                icon="star-four-points-outline"
                title={t('rewards.points', { count: points })}
                detail={t('deletion.points')}
              />
              <Row
                icon="bank-outline"
                title={
                  unpaid.map(({ amount, currency }) => format.money(amount, currency)).join(', ') ||
                  t('deletion.nothingUnpaid')
                }
                detail={t('deletion.unpaid')}
              />
            </Section>
          )
        }
      </Loaded>
      {confirming && (
        <ConfirmSheet
          danger
          title={t('deletion.sure')}
          text={t('deletion.final')}
          action={t('deletion.confirm')}
          onConfirm={erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
