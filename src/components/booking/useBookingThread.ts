import { router } from 'expo-router';
import { useAct } from '@/hooks/useOperation';

export function useBookingThread(bookingId: string) {
  const { run, busy, error } = useAct('openBookingThread', ({ threadId }) =>
    router.push(`/inbox/${threadId}`),
  );
  return { open: () => run({ bookingId }), busy, error };
}
