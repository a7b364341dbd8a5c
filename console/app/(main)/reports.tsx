import { ReportsScreen } from '../../screens/ReportsScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(ReportsScreen);
