import { membersOnly } from '@/components/layouts/membersOnly';
import { CheckoutScreen } from '@/screens/guest/checkout/CheckoutScreen';

export default membersOnly(CheckoutScreen);
