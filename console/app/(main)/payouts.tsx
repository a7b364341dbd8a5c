import { PayoutsScreen } from '../../screens/PayoutsScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(PayoutsScreen);
