import { membersOnly } from '@/components/layouts/membersOnly';
import { ConfirmationScreen } from '@/screens/guest/trips/ConfirmationScreen';

export default membersOnly(ConfirmationScreen);
