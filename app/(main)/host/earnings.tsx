import { membersOnly } from '@/components/layouts/membersOnly';
import { EarningsScreen } from '@/screens/host/EarningsScreen';

export default membersOnly(EarningsScreen);
