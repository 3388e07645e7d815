import { categoryById } from '#rules/categories.js';
import { linkIcon, linkText } from '#rules/links.js';
import { mapLink } from '#rules/map-links.js';
import { formatPrice } from '#rules/money.js';
import { chosenRadius } from '#rules/units.js';
import { notice, previewTags } from '#server/pages/frame.js';
import { html } from '#server/pages/html.js';
import { disc, icon } from '#server/pages/icons.js';
import { wording } from './wording.js';

function preview({ profile, title, publicUrl }) {
  const picture = profile.gallery[0]?.url ?? profile.photoUrl;
  return previewTags({
    type: 'profile',
    title,
    about: profile.bio || profile.services.map(({ name }) => name).join(' · '),
    url: profile.publicUrl,
    picture: picture && publicUrl + picture,
    isLarge: profile.gallery.length > 0,
  });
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
      <a class="pill filled" href="${inApp}">${icon('chatbubble')}${words.message}</a>
      <a class="pill" href="${map}" rel="noreferrer">${icon('map-outline')}${words.map}</a>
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
  return { title, head: preview(view), body };
}
