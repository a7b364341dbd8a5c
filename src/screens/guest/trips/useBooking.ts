import { useLocalSearchParams } from 'expo-router';
import { useIsHidden } from '@/hooks/useInSight';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useOperation';

/** The booking in the route, with the time by the server's clock. */
export function useBooking() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useRead('getBooking', { bookingId: id });
  const skew = answer.data ? Date.parse(answer.data.now) - answer.dataUpdatedAt : 0;
  const now = new Date(Math.max(useNow(15_000), answer.dataUpdatedAt) + skew);
  return { answer, skew, now, hidden: useIsHidden({ bookingId: id }) };
}
