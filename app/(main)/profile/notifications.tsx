import { membersOnly } from '@/components/layouts/membersOnly';
import { NotificationsScreen } from '@/screens/account/NotificationsScreen';

export default membersOnly(NotificationsScreen);
