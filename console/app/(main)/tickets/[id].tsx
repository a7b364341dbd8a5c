import { TicketScreen } from '../../../screens/TicketScreen';
import { staffOnly } from '../../../shell/staffOnly';

export default staffOnly(TicketScreen);
