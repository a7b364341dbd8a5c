import { QueueScreen } from '../../screens/QueueScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(QueueScreen);
