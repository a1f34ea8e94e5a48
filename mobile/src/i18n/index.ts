import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as ptBR from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<string, { translation: typeof en }> = {
  en: { translation: en },
  'pt-BR': { translation: ptBR },
};

const preferredLanguage = getLocales().find(({ languageCode }) =>
  ['pt', 'en'].includes(languageCode ?? ''),
);

void i18next.use(initReactI18next).init({
  lng: preferredLanguage?.languageCode === 'en' ? 'en' : 'pt-BR',
  fallbackLng: false,
  resources: RESOURCES,
  // React Native draws text and never parses it. The report escapes its own HTML.
  interpolation: { escapeValue: false },
});
