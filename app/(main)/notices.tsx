import { membersOnly } from '@/components/layouts/membersOnly';
import { NoticesScreen } from '@/screens/messages/NoticesScreen';

export default membersOnly(NoticesScreen);
