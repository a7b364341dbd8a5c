import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripGroup } from '@domain/bookings/lifecycle';
import { GroupTabs } from '@/components/booking/GroupTabs';
import { TripCard } from '@/components/booking/TripCard';
import { Screen } from '@/components/layouts/Screen';
import { Empty } from '@/components/Loaded';
import { PagedList } from '@/components/Paged';
import { usePages } from '@/hooks/useOperation';

export function ReservationsScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState<TripGroup>('upcoming');
  return (
    <Screen fixed title={t('reservations.title')} toolbar={<GroupTabs value={group} onChange={setGroup} />}>
      <PagedList
        key={group}
        pages={usePages('listHostedStays', { group })}
        keyOf={({ booking }) => booking.id}
        empty={
          <Empty
            icon="calendar-account-outline"
            title={t(`emptyGroups.${group}`)}
            text={t('reservations.noneWhy')}
          />
        }
      >
        {({ booking, guest }) => (
          <TripCard
            booking={booking}
            guestName={guest.name}
            onPress={() => router.push(`/trips/${booking.id}`)}
          />
        )}
      </PagedList>
    </Screen>
  );
}
