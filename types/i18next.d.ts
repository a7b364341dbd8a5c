import 'i18next';
import type desk from '../console/locales/en.json';
import type words from '../domain/words/en.json';
import type app from '../src/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof app & typeof words; desk: typeof desk };
  }
}
