import { fr as dates } from 'date-fns/locale/fr';
import words from '@domain/words/fr.json';
import countries from '../countries/fr.json';
import currencies from '../currencies/fr.json';
import text from '../fr.json';

export default { text: { ...text, ...words }, dates, countries, currencies };
