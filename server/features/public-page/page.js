import { categoryById } from '#rules/categories.js';
import { linkIcon, linkText } from '#rules/links.js';
import { mapLink } from '#rules/map-links.js';
import { formatPrice } from '#rules/money.js';
import { chosenRadius } from '#rules/units.js';
import { html, trusted } from './html.js';
import { icons } from './icons.js';
import { style } from './style.js';
import { wording } from './wording.js';

const PREVIEW_LENGTH = 200;

// The policy names the style by its hash, so not a character may change on the way.
const styleElement = trusted(`<style>${style}</style>`);

const disc = (icon) => html`<span class="disc">${icons[icon]}</span>`;

const wholePage = ({ language, title, head, body }) =>
  String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Goodword</title>
          ${head}${styleElement}
        </head>
        <body>
          <header>
            <a class="wordmark" href="/app"><b>Good</b>word</a>
          </header>
          <main>${body}</main>
        </body>
      </html>`,
  );

function previewTags({ profile, title, publicUrl }) {
  const about = profile.bio || profile.services.map(({ name }) => name).join(' · ');
  const letters = [...about.replace(/\s+/g, ' ')];
  const description =
    letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
  const picture = profile.gallery[0]?.url ?? profile.photoUrl;
  return html`<meta name="description" content="${description}" />
    <link rel="canonical" href="${profile.publicUrl}" />
    <meta property="og:type" content="profile" />
    <meta property="og:site_name" content="Goodword" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${profile.publicUrl}" />
    ${picture && html`<meta property="og:image" content="${publicUrl}${picture}" />`}
    <meta
      name="twitter:card"
      content="${profile.gallery[0] ? 'summary_large_image' : 'summary'}"
    />`;
}

function summary({ profile, language, words, inApp, device }) {
  const trades = [profile.category, ...profile.otherCategories].map((id) => categoryById[id]);
  const map = mapLink(device, { lat: profile.lat, lng: profile.lng, label: profile.areaLabel });
  return html`<section>
    <h1 dir="auto">${profile.displayName}</h1>
    <div class="summary">
      <ul class="facts">
        ${trades.map(({ icon, name }) => html`<li>${disc(icon)}${name[language]}</li>`)}
        <li>${disc('location')}<bdi>${profile.areaLabel}</bdi></li>
        <li>${disc('navigate')}${words.radius(chosenRadius(profile.radiusKm))}</li>
      </ul>
      ${profile.photoUrl && html`<img class="portrait" src="${profile.photoUrl}" alt="${profile.displayName}" />`}
    </div>
    ${profile.bio && html`<p class="bio" dir="auto">${profile.bio}</p>`}
    <div class="actions">
      <a class="pill filled" href="${inApp}">${icons.chatbubble}${words.message}</a>
      <a class="pill" href="${map}" rel="noreferrer">${icons['map-outline']}${words.map}</a>
    </div>
  </section>`;
}

const listSection = (title, className, items) =>
  items.length > 0 &&
  html`<section>
    <h2>${title}</h2>
    <ul class="${className}">
      ${items}
    </ul>
  </section>`;

function services({ profile, language, words }) {
  const rows = profile.services.map(
    (service) => html`<li><bdi>${service.name}</bdi><b>${formatPrice(service, language)}</b></li>`,
  );
  return listSection(words.services, 'services', rows);
}

function gallery({ profile, words }) {
  const pictures = profile.gallery.map((image, index) => {
    const source = (index > 0 && image.thumbnailUrl) || image.url;
    const description = words.picture(index + 1);
    return html`<li>
      <a href="${image.url}"><img src="${source}" alt="${description}" loading="lazy" /></a>
    </li>`;
  });
  return listSection(words.gallery, 'gallery', pictures);
}

function links({ profile, words }) {
  const rows = profile.socialLinks.map(
    ({ kind, url }) =>
      html`<li>
        <a href="${url}" rel="nofollow ugc noreferrer"
          >${disc(linkIcon(kind))}<bdi>${linkText(url)}</bdi></a
        >
      </li>`,
  );
  return listSection(words.links, 'links', rows);
}

const notice = ({ icon, heading, hint, href, action }) =>
  html`<section class="notice">
    ${disc(icon)}${heading}
    <p>${hint}</p>
    <a class="pill filled" href="${href}">${action}</a>
  </section>`;

/** `device` is 'ios', 'android' or 'web', and picks the map app that the map link opens. */
export function profilePage({ profile, language, publicUrl, device }) {
  const words = wording[language];
  const title = `${profile.displayName} · ${categoryById[profile.category].name[language]}, ${profile.areaLabel}`;
  const inApp = `/app/pro/${profile.slug}`;
  const view = { profile, language, words, title, inApp, publicUrl, device };
  const invitation = notice({
    icon: 'people',
    heading: html`<h2>${words.invitation}</h2>`,
    hint: words.invitationHint,
    href: inApp,
    action: words.seeRecommendations,
  });
  const body = [summary(view), services(view), gallery(view), links(view), invitation];
  return wholePage({ language, title, head: previewTags(view), body });
}

export function unavailablePage(language) {
  const words = wording[language];
  return wholePage({
    language,
    title: words.unavailable,
    head: html`<meta name="robots" content="noindex" />`,
    body: notice({
      icon: 'eye-off-outline',
      heading: html`<h1>${words.unavailable}</h1>`,
      hint: words.unavailableHint,
      href: '/app',
      action: words.openApp,
    }),
  });
}
