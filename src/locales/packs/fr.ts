import { fr as dates } from 'date-fns/locale/fr';
import { countries } from 'i18n-iso-countries/langs/fr.json';
import words from '@domain/words/fr.json';
import text from '../fr.json';

export default { text: { ...text, ...words }, dates, countries };
