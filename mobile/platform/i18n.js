import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { bundled, onDemand } from '#mobile/assets/locales';
import { deviceLocales } from './device-locales';
import { readJson, writeJson } from './storage';

const CHOICE_KEY = 'language';
// Hermes has no Intl.PluralRules. i18next then tells one from many, which is all that these two
// languages do: a language with more plural forms needs polyfills for it and for Intl.Locale.
export const languageNames = { en: 'English', de: 'Deutsch' };

const languages = Object.keys(languageNames);

const deviceLanguage = () =>
  deviceLocales().find(({ languageCode }) => languages.includes(languageCode))?.languageCode ??
  'en';

export const i18n = createInstance();
if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
}
i18n.use(initReactI18next).init({
  resources: { ...bundled },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** The language chosen in Settings, or null to follow the device. */
export const useLanguageChoice = create(() => null);

/** Says whether the language's texts are here now. */
async function fetchTexts(language) {
  if (i18n.hasResourceBundle(language, 'common')) return true;
  const fetched = await onDemand[language]().catch(() => null);
  for (const [namespace, texts] of Object.entries(fetched?.default ?? {})) {
    i18n.addResourceBundle(language, namespace, texts);
  }
  return Boolean(fetched);
}

async function applyChoice(choice) {
  useLanguageChoice.setState(choice, true);
  await i18n.changeLanguage(choice ?? deviceLanguage());
}

/** Says whether it could. A language that can't be fetched leaves the present one in place. */
export async function chooseLanguage(choice) {
  if (!(await fetchTexts(choice ?? deviceLanguage()))) return false;
  await applyChoice(choice);
  await writeJson(CHOICE_KEY, choice);
  return true;
}

/** Fetches the present language's texts if they are missing, and redraws with them. */
export async function completeLanguage() {
  if (i18n.hasResourceBundle(i18n.language, 'common')) return;
  if (await fetchTexts(i18n.language)) await i18n.changeLanguage(i18n.language);
}

export async function restoreLanguage() {
  const choice = await readJson(CHOICE_KEY);
  // Set before its texts arrive, since the first requests tell the server the language.
  await applyChoice(languages.includes(choice) ? choice : null);
  await completeLanguage();
}

export const deviceRegion = () => deviceLocales()[0]?.regionCode ?? undefined;

/** The app's language with the device's conventions for it, such as "en-GB". */
export function currentLocale() {
  const region = deviceLocales().find(
    ({ languageCode }) => languageCode === i18n.language,
  )?.regionCode;
  return /^[A-Z]{2}$/.test(region) ? `${i18n.language}-${region}` : i18n.language;
}
