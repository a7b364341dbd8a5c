import { membersOnly } from '@/components/layouts/membersOnly';
import { DashboardScreen } from '@/screens/host/DashboardScreen';

export default membersOnly(DashboardScreen);
