import { membersOnly } from '@/components/layouts/membersOnly';
import { InboxScreen } from '@/screens/messages/InboxScreen';

export default membersOnly(InboxScreen);
