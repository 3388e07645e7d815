import { firstName } from '#rules/first-name.js';
import { formatInviteCode, readInviteCode } from '#rules/invite-code.js';
import { html } from '#server/pages/html.js';
import { disc } from '#server/pages/icons.js';
import { serveLinkPage } from '#server/pages/link-page.js';

const wording = {
  en: {
    headline: (name) => `${name} invites you`,
    about: (name) => `See which plumber, dentist or mechanic ${name} trusts, and pass on your own.`,
    friends: 'Only recommendations from your friends and neighbours',
    noAds: 'No ads, and no rank for sale',
    noPassword: 'Sign in with a code, without a password',
    join: (name) => `Join ${name}’s circle`,
    code: (code) => `Have the app? Your invite code is ${code}.`,
  },
  de: {
    headline: (name) => `${name} lädt dich ein`,
    about: (name) => `Sieh, welchen Handwerkern und Praxen ${name} vertraut, und gib deine weiter.`,
    friends: 'Nur Empfehlungen von Freunden und Nachbarn',
    noAds: 'Keine Werbung, kein käuflicher Rang',
    noPassword: 'Anmeldung mit Code, ohne Passwort',
    join: (name) => `Dem Kreis von ${name} beitreten`,
    code: (code) => `Schon dabei? Dein Code ist ${code}.`,
  },
};

function invitePage({ displayName, code }, { language, path }) {
  const words = wording[language];
  const name = firstName(displayName);
  const [headline, about] = [words.headline(name), words.about(name)];
  const body = html`<section class="stack">
    <h1>${headline}</h1>
    <p>${about}</p>
    <ul class="facts">
      <li>${disc('people')}${words.friends}</li>
      <li>${disc('shield-checkmark')}${words.noAds}</li>
      <li>${disc('key')}${words.noPassword}</li>
    </ul>
    <a class="pill filled" href="/app${path}">${words.join(name)}</a>
    <p class="quiet">${words.code(formatInviteCode(code))}</p>
  </section>`;
  return { headline, about, body };
}

export default async function invitePageRoutes(app) {
  serveLinkPage(app, {
    kind: 'invite',
    summary: "An invitation's page. Opening it connects nobody.",
    find: (typed) =>
      app.context.db
        .selectFrom('invites')
        .innerJoin('users', 'users.id', 'userId')
        .select(['displayName', 'code'])
        .where('code', '=', readInviteCode(typed))
        .where('status', '=', 'active')
        .where('displayName', '<>', '')
        .executeTakeFirst(),
    describe: invitePage,
  });
}
