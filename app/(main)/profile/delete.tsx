import { membersOnly } from '@/components/layouts/membersOnly';
import { DeletionScreen } from '@/screens/account/DeletionScreen';

export default membersOnly(DeletionScreen);
