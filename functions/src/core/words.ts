import { createInstance } from 'i18next';
import type { Language } from '@domain/accounts/user';
import de from '@domain/words/de.json';
import en from '@domain/words/en.json';
import es from '@domain/words/es.json';
import fr from '@domain/words/fr.json';

const words = createInstance();
void words.init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    de: { translation: de },
  },
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const wordsIn = (language: Language) => words.getFixedT(language);
