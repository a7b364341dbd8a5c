import { router } from 'expo-router';
import type { HostedStay } from '@domain/operations/hosting';
import { TripCard } from '@/components/booking/TripCard';

export const byBookingId = ({ booking }: HostedStay) => booking.id;

export function HostedStayCard({ booking, guest }: HostedStay) {
  return (
    <TripCard booking={booking} guestName={guest.name} onPress={() => router.push(`/trips/${booking.id}`)} />
  );
}
