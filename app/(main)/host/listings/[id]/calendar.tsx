import { membersOnly } from '@/components/layouts/membersOnly';
import { CalendarScreen } from '@/screens/host/calendar/CalendarScreen';

export default membersOnly(CalendarScreen);
