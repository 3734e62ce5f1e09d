import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES, type Language} from './languages';
import * as en from './locales/en';
import * as ko from './locales/ko';

export function systemLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

void i18next.use(initReactI18next).init({
  resources: {en: {...en}, ko: {...ko}},
  lng: systemLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup, and escaping would mangle a name such as O'Neil.
  interpolation: {escapeValue: false},
});

export {i18next};
