import { AuditScreen } from '../../screens/AuditScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(AuditScreen);
