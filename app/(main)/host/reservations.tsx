import { membersOnly } from '@/components/layouts/membersOnly';
import { ReservationsScreen } from '@/screens/host/ReservationsScreen';

export default membersOnly(ReservationsScreen);
