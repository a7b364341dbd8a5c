import { BooksScreen } from '../../screens/BooksScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(BooksScreen);
