import { limits } from '#rules/limits.js';
import { field, handoverForm } from '#server/pages/handover.js';
import { html } from '#server/pages/html.js';

const wording = {
  en: {
    headline: (name) => `${name} is asking for a recommendation`,
    name: 'Who do you trust?',
    contact: 'Their phone number or website',
    text: (name) => `A line for ${name} (optional)`,
    proceed: 'Continue',
    next: (name) =>
      `Next you sign in with a code and send it. Only ${name} sees your answer, and you ask to join ${name}’s circle.`,
  },
  de: {
    headline: (name) => `${name} sucht eine Empfehlung`,
    name: 'Wem vertraust du?',
    contact: 'Telefonnummer oder Website',
    text: (name) => `Eine Zeile für ${name} (optional)`,
    proceed: 'Weiter',
    next: (name) =>
      `Danach meldest du dich mit einem Code an und sendest sie. Nur ${name} sieht deine Antwort, und du bittest um Aufnahme in den Kreis von ${name}.`,
  },
};

const shortInput = (name, most) =>
  html`<input name="${name}" maxlength="${most}" autocomplete="off" dir="auto" required />`;

/** Shows the asker's first name and the question: no place, photo or answer. */
export function askPage({ authorFirstName: name, text }, { language, path }) {
  const words = wording[language];
  const headline = words.headline(name);
  const fields = [
    field(words.name, shortInput('name', limits.displayName)),
    field(words.contact, shortInput('contact', 500)),
    field(
      words.text(name),
      html`<textarea name="text" rows="3" maxlength="${limits.answerText}" dir="auto"></textarea>`,
    ),
  ];
  const body = html`<section class="stack">
    <h1>${headline}</h1>
    <blockquote dir="auto">${text}</blockquote>
    ${handoverForm(path, fields, words.proceed)}
    <p class="quiet">${words.next(name)}</p>
  </section>`;
  return { headline, about: text, body };
}
