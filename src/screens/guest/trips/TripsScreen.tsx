import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripGroup } from '@domain/bookings/lifecycle';
import { Action } from '@/components/Action';
import { GroupTabs } from '@/components/booking/GroupTabs';
import { PrivateTripsSwitch } from '@/components/booking/PrivateTrips';
import { TripCard } from '@/components/booking/TripCard';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Empty } from '@/components/Loaded';
import { byId, PagedList } from '@/components/Paged';
import { useInSight } from '@/hooks/useInSight';
import { readOf, usePages } from '@/hooks/useOperation';
import { queryClient } from '@/services/cache.service';
import { goToTop } from '@/utils/navigation';

const TRIPS_READ_AHEAD = 3;

export function TripsScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const inSight = useInSight();
  const [group, setGroup] = useState<TripGroup>('upcoming');
  const pages = usePages('listTrips', { group });

  // The address has to be on the phone when the guest lands with no signal, even if they never opened the trip.
  useEffect(() => {
    const soonest = group === 'upcoming' ? pages.data?.slice(0, TRIPS_READ_AHEAD) : [];
    soonest?.forEach(({ id }) => void queryClient.prefetchQuery(readOf('getBooking', { bookingId: id })));
  }, [group, pages.data, pages.dataUpdatedAt]);

  const empty = (
    <Empty icon="bag-suitcase-outline" title={t(`emptyGroups.${group}`)}>
      <Action label={t('trips.findStay')} onPress={() => goToTop('/')} />
    </Empty>
  );
  return (
    <Screen
      fixed
      title={t('trips.title')}
      savedAt={pages.dataUpdatedAt}
      toolbar={<GroupTabs value={group} onChange={setGroup} />}
    >
      <PagedList
        key={group}
        pages={{ ...pages, data: pages.data?.filter(({ id }) => inSight({ bookingId: id })) }}
        keyOf={byId}
        empty={empty}
        footer={<PrivateTripsSwitch />}
      >
        {(booking) => (
          <TripCard
            booking={booking}
            isPrivate={booking.id in user.privateTrips}
            onPress={() => router.push(`/trips/${booking.id}`)}
          />
        )}
      </PagedList>
    </Screen>
  );
}
