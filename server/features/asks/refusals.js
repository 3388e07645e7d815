import { limits } from '#rules/limits.js';
import { defineRefusals } from '#server/http/refusals.js';

export const refuse = defineRefusals({
  askUnavailable: {
    status: 404,
    en: 'This ask is not available.',
    de: 'Diese Frage ist nicht verfügbar.',
  },
  askClosed: {
    status: 409,
    en: 'This ask is closed, and takes no more answers.',
    de: 'Diese Frage ist geschlossen und nimmt keine Antworten mehr an.',
  },
  askAlreadySent: {
    status: 409,
    en: 'Your first try did arrive. You will find it under Circle.',
    de: 'Dein erster Versuch ist angekommen. Du findest ihn unter Kreis.',
  },
  tooManyOpenAsks: {
    status: 409,
    en: `You can have ${limits.openAsks} asks open. Close one first.`,
    de: `Du kannst ${limits.openAsks} offene Fragen haben. Schließe zuerst eine.`,
  },
  tooManyAsks: {
    status: 429,
    en: `You can send ${limits.asksPerDay} asks a day. Try again tomorrow.`,
    de: `Du kannst ${limits.asksPerDay} Fragen am Tag stellen. Versuche es morgen erneut.`,
  },
  notInCircle: {
    status: 400,
    field: 'to',
    en: 'Someone that you chose is not in your circle. Choose again.',
    de: 'Jemand aus deiner Auswahl ist nicht in deinem Kreis. Wähle erneut.',
  },
  ownAsk: {
    status: 403,
    en: 'You cannot answer your own ask.',
    de: 'Du kannst deine eigene Frage nicht beantworten.',
  },
  nothingToPassOn: {
    status: 404,
    en: 'This is not among the people that you can pass on.',
    de: 'Diese Person kannst du nicht weitergeben.',
  },
  tooManyAnswers: {
    status: 409,
    en: `You can give ${limits.answersPerPerson} answers to one ask.`,
    de: `Du kannst auf eine Frage ${limits.answersPerPerson} Antworten geben.`,
  },
  askFull: {
    status: 409,
    en: `This ask has ${limits.answersPerAsk} answers, and takes no more.`,
    de: `Diese Frage hat ${limits.answersPerAsk} Antworten und nimmt keine weiteren an.`,
  },
  answerUnavailable: {
    status: 404,
    en: 'This answer is not available.',
    de: 'Diese Antwort ist nicht verfügbar.',
  },
});
