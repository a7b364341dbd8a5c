import { membersOnly } from '@/components/layouts/membersOnly';
import { BookingScreen } from '@/screens/guest/trips/BookingScreen';

export default membersOnly(BookingScreen);
