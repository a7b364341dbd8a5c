import { membersOnly } from '@/components/layouts/membersOnly';
import { RewardsScreen } from '@/screens/guest/rewards/RewardsScreen';

export default membersOnly(RewardsScreen);
