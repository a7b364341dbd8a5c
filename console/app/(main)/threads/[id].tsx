import { ReportedThreadScreen } from '../../../screens/ReportedThreadScreen';
import { staffOnly } from '../../../shell/staffOnly';

export default staffOnly(ReportedThreadScreen);
