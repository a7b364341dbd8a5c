import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@domain/accounts/user';
import english from './packs/en';
import './plurals';

type Pack = Pick<typeof english, 'dates'> & { text: object } & Record<
    'countries' | 'currencies',
    Record<string, string>
  >;

const loaders: Record<Language, () => Promise<{ default: Pack }>> = {
  en: async () => ({ default: english }),
  es: () => import('./packs/es'),
  fr: () => import('./packs/fr'),
  de: () => import('./packs/de'),
};
const loaded: Partial<Record<Language, Pack>> = {};

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english.text } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const packOf = (language: Language): Pack => loaded[language] ?? english;

export async function speak(language: Language): Promise<void> {
  loaded[language] = (await loaders[language]()).default;
  await i18n.addResourceBundle(language, 'translation', packOf(language).text).changeLanguage(language);
}
