import { es as dates } from 'date-fns/locale/es';
import words from '@domain/words/es.json';
import countries from '../countries/es.json';
import currencies from '../currencies/es.json';
import text from '../es.json';

export default { text: { ...text, ...words }, dates, countries, currencies };
