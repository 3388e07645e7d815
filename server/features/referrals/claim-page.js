import { notice } from '#server/pages/frame.js';
import { html } from '#server/pages/html.js';
import { disc } from '#server/pages/icons.js';

const wording = {
  en: {
    headline: (author, name) => `${author} recommends ${name}`,
    about: (author) =>
      `Make a free profile on Goodword, and ${author}’s good word can reach friends and neighbours.`,
    filledIn: 'Your name, trade and number are filled in',
    chat: 'Clients message you and ask for quotes',
    noAds: 'Recommendations rank you, never ads',
    join: 'That’s me: make my profile',
    remove: 'Remove me',
    removeHint: (author) =>
      `${author}’s friends will no longer see this entry, and ${author} can’t share it again. You need no account.`,
    confirmRemoval: 'Yes, remove me for good',
    removed: 'You have been removed',
    removedHint: 'This entry is no longer shared with anyone, and can’t be shared again.',
  },
  de: {
    headline: (author, name) => `${author} empfiehlt ${name}`,
    about: (author) =>
      `Mit einem kostenlosen Profil auf Goodword erreicht das gute Wort von ${author} Freunde und Nachbarn.`,
    filledIn: 'Name, Branche und Nummer sind schon eingetragen',
    chat: 'Kunden schreiben dir und fragen nach Angeboten',
    noAds: 'Empfehlungen bestimmen den Rang, nie Werbung',
    join: 'Das bin ich: Profil anlegen',
    remove: 'Mich entfernen',
    removeHint: (author) =>
      `Die Freunde von ${author} sehen diesen Eintrag dann nicht mehr, und ${author} kann ihn nicht erneut teilen. Du brauchst kein Konto.`,
    confirmRemoval: 'Ja, dauerhaft entfernen',
    removed: 'Du wurdest entfernt',
    removedHint: 'Dieser Eintrag wird mit niemandem mehr geteilt, auch in Zukunft nicht.',
  },
};

function removedPage({ removed, removedHint }) {
  const heading = html`<h1>${removed}</h1>`;
  const body = notice({ icon: 'checkmark', heading, hint: removedHint });
  return { headline: removed, about: removedHint, body };
}

/** Shows the author's first name, their words and the name entered: never the number or note. */
export function claimPage({ authorFirstName: author, name, text, barredBy }, { language, path }) {
  const words = wording[language];
  if (barredBy === 'professional') return removedPage(words);
  const headline = words.headline(author, name);
  const body = html`<section class="stack">
      <h1>${headline}</h1>
      ${text && html`<blockquote dir="auto">${text}</blockquote>`}
      <p>${words.about(author)}</p>
      <ul class="facts">
        <li>${disc('create')}${words.filledIn}</li>
        <li>${disc('chatbubble')}${words.chat}</li>
        <li>${disc('shield-checkmark')}${words.noAds}</li>
      </ul>
      <a class="pill filled" href="/app${path}?join=1">${words.join}</a>
    </section>
    <section>
      <details>
        <summary>${words.remove}</summary>
        <form method="post" action="${path}">
          <p>${words.removeHint(author)}</p>
          <button class="pill danger">${words.confirmRemoval}</button>
        </form>
      </details>
    </section>`;
  return { headline, about: text ?? words.about(author), body, suggestedName: name };
}
