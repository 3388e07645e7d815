import { categoryById } from '#rules/categories.js';
import { firstName } from '#rules/first-name.js';
import { limits } from '#rules/limits.js';
import { field, handoverForm, tickBox } from '#server/pages/handover.js';
import { html } from '#server/pages/html.js';
import { disc } from '#server/pages/icons.js';

const wording = {
  en: {
    headline: (name) => `Put in a good word for ${name}`,
    about: 'Two sentences help your friends and neighbours find someone they can trust.',
    service: 'Service used',
    text: 'How did it go?',
    hired: 'I hired them',
    proceed: 'Continue',
    next: 'Next you sign in with a code and check your words. Nothing is posted before that. Your circle and people near you will see them with your name.',
  },
  de: {
    headline: (name) => `Leg ein gutes Wort für ${name} ein`,
    about: 'Zwei Sätze helfen Freunden und Nachbarn, jemanden zu finden, dem sie trauen können.',
    service: 'Genutzte Leistung',
    text: 'Wie war es?',
    hired: 'Ich habe sie beauftragt',
    proceed: 'Weiter',
    next: 'Danach meldest du dich mit einem Code an und prüfst deinen Text. Vorher wird nichts veröffentlicht. Dein Kreis und Leute in deiner Nähe sehen ihn mit deinem Namen.',
  },
};

/** The link that a professional sends to a client. */
export function recommendPage(profile, { language, path }) {
  const words = wording[language];
  const headline = words.headline(firstName(profile.displayName));
  const category = categoryById[profile.category];
  const { min, max } = limits.recommendationText;
  const options = profile.services.map(({ name }) => html`<option>${name}</option>`);
  const fields = [
    field(
      words.service,
      html`<select name="serviceName" required>
        ${options}
      </select>`,
    ),
    field(
      words.text,
      html`<textarea
        name="text"
        rows="4"
        minlength="${min}"
        maxlength="${max}"
        dir="auto"
        required
      ></textarea>`,
    ),
    tickBox('hired', words.hired),
  ];
  const body = html`<section class="stack">
    <h1>${headline}</h1>
    <ul class="facts">
      <li>
        ${disc(category.icon)}<span
          >${category.name[language]} · <bdi>${profile.areaLabel}</bdi></span
        >
      </li>
    </ul>
    <p>${words.about}</p>
    ${handoverForm(path, fields, words.proceed)}
    <p class="quiet">${words.next}</p>
  </section>`;
  return { headline, about: words.about, body };
}
