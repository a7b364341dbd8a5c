import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';

for (const [language, text] of Object.entries({ en, es, fr, de }))
  i18n.addResourceBundle(language, 'desk', text);

/** The console's own words, which stay out of the app's bundle. */
export const useDeskText = () => useTranslation('desk').t;
