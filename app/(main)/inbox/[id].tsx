import { membersOnly } from '@/components/layouts/membersOnly';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';

export default membersOnly(ThreadScreen);
