import { de, en } from '../choices.js';

export default {
  en: {
    sure: `translate, interpret, apostille, subtitles, sworn, localise, localize, proofread,
      translate|translation|interpreter ${en.paper}|birth|marriage|visa|court|hospital|doctor|
        appointment|menu, ${en.paper} ${en.language}|english into|in|from|to|version,
      into_english, into_german, into_french, into_spanish, translated,
      put|turn|turned|rewritten|rendered into ${en.language}|english,
      ${en.language}|english to|into ${en.language}|english,
      doesnt|dont|no speak|speaks english|${en.language} appointment|meeting|hospital|court|
        doctor|visit, cant read|understand ${en.language} ${en.paper},
      ${en.paper} written ${en.language}, certified_translation, multilingual, transcribe,
      localisation, manual|website|brochure|menu|document|book|app languages, several_languages`,
    clear: `certified ${en.paper}|copy, bilingual`,
    hints: `${en.language}, certified`,
  },
  de: {
    sure: `übersetzen, dolmetschen, beglaubigt, beeidigt, vereidigt, apostille, untertitel,
      lektorat, korrekturlesen,
      übersetzen|übersetzung|dolmetschen ${de.paper}|arzt|termin|behörde|gericht,
      ${de.paper} ${de.language}|englisch|deutsch ins|auf|aus, ins_englische, ins_deutsche,
      ${de.paper} ${de.language}|englisch|deutsch vorliegen|brauche|benötige|fassung|version|
        verstehe|geschrieben, ins ${de.language}|englische|deutsche,
      spricht|sprechen kein deutsch|englisch termin|arzt|amt|behörde|gespräch|krankenhaus,
      sprachmittler, übersetzt, mehrsprachig, simultan, fachübersetzung,
      speisekarte|webseite|broschüre|katalog|buch|anleitung|lebenslauf|
        bewerbung auf ${de.language}|englisch|sprachen`,
    hints: `${de.language}, urkunde`,
  },
};
