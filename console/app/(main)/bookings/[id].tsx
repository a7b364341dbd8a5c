import { BookingFileScreen } from '../../../screens/BookingFileScreen';
import { staffOnly } from '../../../shell/staffOnly';

export default staffOnly(BookingFileScreen);
