import { enUS as dates } from 'date-fns/locale/en-US';
import words from '@domain/words/en.json';
import countries from '../countries/en.json';
import currencies from '../currencies/en.json';
import text from '../en.json';

export default { text: { ...text, ...words }, dates, countries, currencies };
