function withoutDetails(row) {
  if (!row.available) return row;
  const { socialLinks = [], services = [], ...profile } = row.professional;
  const { bio: _bio, gallery: _gallery, myRecommendation: _own, ...card } = profile;
  return {
    ...row,
    recommendations: undefined,
    professional: {
      ...card,
      excerpt: null,
      recommenders: card.recommenders.slice(0, 1),
      services: services.slice(0, 3).map(({ name }) => ({ name })),
      socialLinks: socialLinks.filter(({ kind }) => kind === 'phone'),
    },
  };
}

/** Whether the row holds enough to show the professional's profile without the server. */
export const hasProfile = (row) => Boolean(row.available) && row.professional.gallery !== undefined;

/** Fits rows into `room` characters of JSON. The oldest lose their details before any is lost. */
export function fitRows(rows, room) {
  const size = (row) => JSON.stringify(row).length + 1;
  const fitted = [];
  let left = room;
  for (const row of rows.map(withoutDetails)) {
    if (size(row) > left) break;
    left -= size(row);
    fitted.push(row);
  }
  return fitted.map((brief, at) => {
    const extra = size(rows[at]) - size(brief);
    if (extra > left) return brief;
    left -= extra;
    return rows[at];
  });
}
