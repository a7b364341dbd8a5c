import { de as dates } from 'date-fns/locale/de';
import countries from '../countries/de.json';
import words from '@domain/words/de.json';
import text from '../de.json';

export default { text: { ...text, ...words }, dates, countries };
