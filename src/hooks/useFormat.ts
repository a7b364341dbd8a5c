import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { Language } from '@domain/accounts/user';
import { currencyOfCountry, type Currency } from '@domain/money/currencies';
import { formatsFor, type Formats } from '@/locales/formats';
import { usePreferences } from '@/stores/preferences';

const made = new Map<string, Formats>();

function formatsOf(language: Language): Formats {
  // The device's own variety of the language, where it has one: 9 June in London, June 9 in Boston.
  const formats =
    made.get(language) ??
    formatsFor(
      language,
      getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language,
    );
  made.set(language, formats);
  return formats;
}

export const useFormat = (): Formats => formatsOf(useTranslation().i18n.language as Language);

const homeCurrency = currencyOfCountry(getLocales()[0].regionCode ?? '');

export const useDisplayCurrency = (): Currency => usePreferences(({ currency }) => currency) ?? homeCurrency;
