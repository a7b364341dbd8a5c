import { LookUpScreen } from '../../screens/LookUpScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(LookUpScreen);
