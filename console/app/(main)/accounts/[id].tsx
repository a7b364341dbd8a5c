import { AccountScreen } from '../../../screens/AccountScreen';
import { staffOnly } from '../../../shell/staffOnly';

export default staffOnly(AccountScreen);
