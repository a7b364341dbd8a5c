import { membersOnly } from '@/screens/membersOnly';

export default membersOnly('DeletionScreen');
