import { LANGUAGES, type Language } from '@campus/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof TRANSLATIONS]: (typeof TRANSLATIONS)[Namespace]['en'] };
  }
}

/** Returns the first of the phone's languages that the app has, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  // Android before version 15 reports Indonesian by its former code "in".
  const currentCodes = languageCodes.map((code) => (code === 'in' ? 'id' : code));
  return (
    currentCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en'
  );
}

export function createI18n(language: Language): I18n {
  const namespaces = Object.entries(TRANSLATIONS).map(
    ([name, translations]) => [name, translations[language]] as const,
  );
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
