import { router } from 'expo-router';
import { useState } from 'react';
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
import { usePages } from '@/hooks/useOperation';
import { goToTop } from '@/utils/navigation';

export function TripsScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const inSight = useInSight();
  const [group, setGroup] = useState<TripGroup>('upcoming');
  const pages = usePages('listTrips', { group });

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
