import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripGroup } from '@domain/bookings/lifecycle';
import { Empty } from '@/components/Loaded';
import { PagedList } from '@/components/Paged';
import { GroupTabs } from '@/components/booking/GroupTabs';
import { Screen } from '@/components/layouts/Screen';
import { usePages } from '@/hooks/useOperation';
import { byBookingId, HostedStayCard } from './HostedStayCard';

export function ReservationsScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState<TripGroup>('upcoming');
  return (
    <Screen fixed title={t('reservations.title')} toolbar={<GroupTabs value={group} onChange={setGroup} />}>
      <PagedList
        key={group}
        pages={usePages('listHostedStays', { group })}
        keyOf={byBookingId}
        empty={
          <Empty
            icon="calendar-account-outline"
            title={t(`emptyGroups.${group}`)}
            text={t('reservations.noneWhy')}
          />
        }
      >
        {(stay) => <HostedStayCard {...stay} />}
      </PagedList>
    </Screen>
  );
}
