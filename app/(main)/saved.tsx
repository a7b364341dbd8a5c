import { membersOnly } from '@/components/layouts/membersOnly';
import { SavedScreen } from '@/screens/guest/SavedScreen';

export default membersOnly(SavedScreen);
