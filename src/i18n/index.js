import { useLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { createContext, useContext } from 'react';
import en from './en';
import ja from './ja';

function createTranslator(locale) {
  const i18n = new I18n({ en, ja }, { locale });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const formatValue = (value) => (typeof value === 'number' ? numberFormat.format(value) : value);

  // The default interpolation scans inserted values again, which would alter a name that contains "%{count}".
  i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (__, name) => formatValue(values[name]));

  return {
    t: (key, values) => i18n.t(key, values),
    formatNumber: formatValue,
    formatDateTime: (timestamp) =>
      new Date(timestamp).toLocaleString(locale, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}

const TRANSLATORS = new Map(['en', 'ja'].map((locale) => [locale, createTranslator(locale)]));

export const TranslatorContext = createContext(TRANSLATORS.get('en'));

/** The translator for the first supported language in the phone's preferences, or for English. */
export function usePhoneTranslator() {
  const supportedLocale = useLocales().find(({ languageCode }) => TRANSLATORS.has(languageCode));
  return TRANSLATORS.get(supportedLocale?.languageCode ?? 'en');
}

export function useTranslation() {
  return useContext(TranslatorContext);
}
