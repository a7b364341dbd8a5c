import type { Booking } from '@domain/bookings/booking';
import { call } from '@/services/calls.service';
import { saveFile } from './files';

export async function addToCalendar({ id }: Booking): Promise<boolean> {
  await saveFile('trip.ics', 'text/calendar', (await call('getTripEvent', { bookingId: id })).ics);
  return true;
}
