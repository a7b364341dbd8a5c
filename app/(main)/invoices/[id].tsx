import { membersOnly } from '@/components/layouts/membersOnly';
import { InvoiceScreen } from '@/screens/guest/trips/InvoiceScreen';

export default membersOnly(InvoiceScreen);
