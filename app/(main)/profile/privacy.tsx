import { membersOnly } from '@/components/layouts/membersOnly';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';

export default membersOnly(PrivacyScreen);
