import { de as dates } from 'date-fns/locale/de';
import words from '@domain/words/de.json';
import countries from '../countries/de.json';
import currencies from '../currencies/de.json';
import text from '../de.json';

export default { text: { ...text, ...words }, dates, countries, currencies };
