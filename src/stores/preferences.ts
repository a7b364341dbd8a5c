import type { Language } from '@domain/accounts/user';
import type { Currency } from '@domain/money/currencies';
import { savedStore } from './create';

/** `auto` and null follow the device. */
export const usePreferences = savedStore('preferences', {
  theme: 'auto' as 'auto' | 'light' | 'dark',
  language: 'auto' as 'auto' | Language,
  currency: null as Currency | null,
  mode: 'guest' as 'guest' | 'host',
});
