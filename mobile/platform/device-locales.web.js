import { getLocales } from 'expo-localization';

// Working these out takes three formatters for each language, and every card asks several times.
let known = getLocales();
addEventListener('languagechange', () => (known = getLocales()));

export const deviceLocales = () => known;
