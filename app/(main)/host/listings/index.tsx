import { membersOnly } from '@/components/layouts/membersOnly';
import { ListingsScreen } from '@/screens/host/ListingsScreen';

export default membersOnly(ListingsScreen);
