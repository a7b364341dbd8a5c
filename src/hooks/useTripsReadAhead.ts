import { useEffect } from 'react';
import { queryClient } from '@/services/cache.service';
import { useSession } from '@/stores/session';
import { readOf, usePages } from './useOperation';

const TRIPS_READ_AHEAD = 3;

/** The address has to be on the phone when the guest lands with no signal, even if they never opened the trip. */
export function useTripsReadAhead(): void {
  const enabled = useSession(({ uid }) => uid !== null);
  const { data, dataUpdatedAt } = usePages('listTrips', { group: 'upcoming' }, { enabled });
  useEffect(() => {
    const soonest = enabled ? data?.slice(0, TRIPS_READ_AHEAD) : [];
    soonest?.forEach(({ id }) => void queryClient.prefetchQuery(readOf('getBooking', { bookingId: id })));
  }, [enabled, data, dataUpdatedAt]);
}
