import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import de from '#mobile/assets/locales/de';
import en from '#mobile/assets/locales/en';
import { readJson, writeJson } from './storage';

const CHOICE_KEY = 'language';
// Hermes has no Intl.PluralRules. i18next then tells one from many, which is all that these two
// languages do: a language with more plural forms needs polyfills for it and for Intl.Locale.
const resources = { en, de };

export const languages = Object.keys(resources);

const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => languages.includes(languageCode))?.languageCode ?? 'en';

export const i18n = createInstance();
if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
}
i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** The language chosen in Settings, or null to follow the device. */
export const useLanguageChoice = create(() => null);

async function applyChoice(choice) {
  useLanguageChoice.setState(choice, true);
  await i18n.changeLanguage(choice ?? deviceLanguage());
}

export async function chooseLanguage(choice) {
  await applyChoice(choice);
  await writeJson(CHOICE_KEY, choice);
}

export async function restoreLanguage() {
  const choice = await readJson(CHOICE_KEY);
  await applyChoice(languages.includes(choice) ? choice : null);
}

export const deviceRegion = () => getLocales()[0]?.regionCode ?? undefined;

/** The app's language with the device's conventions for it, such as "en-GB". */
export function currentLocale() {
  const region = getLocales().find(
    ({ languageCode }) => languageCode === i18n.language,
  )?.regionCode;
  return /^[A-Z]{2}$/.test(region) ? `${i18n.language}-${region}` : i18n.language;
}
