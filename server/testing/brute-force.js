// The ranking rules applied one record at a time. It shares no code with the product on purpose.

function haversineKm(a, b) {
  const radians = Math.PI / 180;
  const h =
    Math.sin(((b.lat - a.lat) * radians) / 2) ** 2 +
    Math.cos(a.lat * radians) *
      Math.cos(b.lat * radians) *
      Math.sin(((b.lng - a.lng) * radians) / 2) ** 2;
  return Math.round(2 * 6371 * Math.asin(Math.min(1, Math.sqrt(h))) * 1e6) / 1e6;
}

/**
 * The whole feed, in order.
 *
 * A person is `{ home, gone }`, a professional `{ id, owner, category, otherCategories, lat,
 * lng, radiusKm, published, text }`, and a recommendation `{ author, professional, state, text }`.
 * `friends` and `blocked` are sets of people.
 */
export function bruteForceFeed(recommendations, { home, friends, blocked }, filters) {
  const { mode, category, radiusKm = Infinity, near = home, word } = filters;
  const hasWord = (text) => !word || ` ${text.toLowerCase()}`.includes(` ${word}`);
  const tallies = new Map();
  for (const { author, professional, state, text } of recommendations) {
    if (state !== 'verified' || author.gone || blocked.has(author)) continue;
    const inCircle = friends.has(author);
    const isLocal =
      Math.abs(author.home.lat - home.lat) < 1 && haversineKm(author.home, home) <= 25;
    if (!inCircle && !isLocal) continue;
    const tally = tallies.get(professional) ?? {
      circleCount: 0,
      localCount: 0,
      found: hasWord(professional.text),
    };
    if (inCircle) tally.circleCount += 1;
    if (isLocal) tally.localCount += 1;
    tally.found ||= hasWord(text);
    tallies.set(professional, tally);
  }

  const feed = [];
  for (const [professional, { circleCount, localCount, found }] of tallies) {
    const { id, owner, published } = professional;
    const distanceKm = haversineKm(professional, near);
    if (!published || owner.gone || blocked.has(owner) || !found || distanceKm > radiusKm) continue;
    const trades = [professional.category, ...professional.otherCategories];
    if (category && !trades.includes(category)) continue;
    if (
      mode === 'circle' ? circleCount === 0 : localCount === 0 || distanceKm > professional.radiusKm
    )
      continue;
    feed.push({
      id,
      circleCount,
      localCount,
      trustScore: 3 * circleCount + localCount,
      distanceKm,
    });
  }
  return feed.sort(
    (a, b) => b.trustScore - a.trustScore || a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1),
  );
}

export const rankFacts = ({ id, circleCount, localCount, trustScore }) => ({
  id,
  circleCount,
  localCount,
  trustScore,
});
