import { de, en } from '../choices.js';

export default {
  en: {
    sure: `ielts, toefl, esl, esol, fluent, fluency, conversational, native_speaker,
      sign_language, business_english, ${en.language} tutor, brush_up, second_language,
      foreign_language, mother_tongue,
      ${en.language}|english talk|chat|understand|basics|basic|phrases|order|holiday|trip|
        fluently|level|accent|grammar|vocabulary|pick_up|study|in-laws|better|forgotten|
        school-level|adult|intermediate|advanced|beginners, cambridge exam|certificate, goethe,
      dele, delf, gaeilge, bsl,
      ${en.language}|english|language lesson|class|course|teacher|teach|learn|speak|conversation|
        practise|practice|improve|rusty|beginner|tuition|b1|b2|c1|a2,
      speak word|language dont|cant|learn|want, the_language, lingo`,
    clear: `language, pronunciation, duolingo`,
    hints: `${en.language}, english, lesson, learn, teacher, speak, accent, grammar, vocabulary,
      conversation, abroad, phrases, foreign, verbs, native`,
  },
  de: {
    sure: `deutschkurs, englischkurs, integrationskurs, konversation, muttersprachler,
      fremdsprache, daf, telc, sprachzertifikat, sprachprüfung, gebärdensprache, sprachkenntnisse,
      ${de.language}|englisch|deutsch|sprache unterricht|stunde|kurs|lehrer|lernen|beibringen|
        auffrischen|verbessern|sprechen|üben|anfänger|eingerostet|fließend|kenntnisse|b1|b2|c1|a2|
        business,
      ${de.language}|englisch|deutsch urlaub|reise|unterhalten|reden|grundkenntnisse|grundlagen|
        niveau|beruf|job|verstehen|besser|aufpolieren|können|fortgeschrittene|erwachsene|
        schwiegereltern, schulenglisch, schulfranzösisch, wirtschaftsenglisch, sprachniveau,
      sprachtest, goethe-zertifikat, tandem, b1, b2, c1, a2, a1`,
    hints: `${de.language}, englisch, deutsch, sprache, lernen, unterricht, vokabeln, grammatik,
      ausland, akzent, aussprache`,
  },
};
