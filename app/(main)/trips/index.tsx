import { membersOnly } from '@/components/layouts/membersOnly';
import { TripsScreen } from '@/screens/guest/trips/TripsScreen';

export default membersOnly(TripsScreen);
