import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Booking } from '@domain/bookings/booking';
import type { StayDate } from '@domain/dates';
import { NEUTRAL_DESCRIPTOR } from '@domain/money/quote';

/** Noon by the phone's clock is on the same day whatever a calendar app makes of zones. */
const noonOf = (date: StayDate) => new Date(`${date}T12:00:00`);

/** Opens the system's own event form, and says whether it was allowed to. Only iOS 16 asks for access. */
export async function addToCalendar({ checkIn, checkOut }: Booking): Promise<boolean> {
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version) < 17;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync({
    title: NEUTRAL_DESCRIPTOR,
    allDay: true,
    startDate: noonOf(checkIn),
    endDate: noonOf(checkOut),
  });
  return true;
}
