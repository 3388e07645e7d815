import { fromMinorUnits } from '#rules/money.js';
import { defineRefusals } from '#server/http/refusals.js';

export const refuse = defineRefusals({
  profileUnavailable: { status: 404, en: 'Profile not available', de: 'Profil nicht verfügbar' },
  profileTakenDown: {
    status: 403,
    en: 'The operator has taken this profile down, so it cannot be published.',
    de: 'Der Betreiber hat dieses Profil gesperrt, daher kann es nicht veröffentlicht werden.',
  },
  noProfileYet: {
    status: 404,
    en: 'You have no professional profile yet.',
    de: 'Du hast noch kein Anbieterprofil.',
  },
});

/** Selects professionals `p` with their owner's name and photo. */
export const withOwner = (db) =>
  db
    .selectFrom('professionals as p')
    .innerJoin('users as owner', 'owner.id', 'p.userId')
    .select(['p.id', 'p.userId', 'p.category', 'p.bio', 'p.services', 'p.socialLinks', 'p.slug'])
    .select(['p.otherCategories', 'p.lat', 'p.lng', 'p.areaLabel', 'p.radiusKm', 'p.published'])
    .select(['owner.displayName', 'owner.photoId']);

const serviceOf = ({ name, priceMinor, currency, unit }) => ({
  name,
  price: fromMinorUnits(priceMinor, currency),
  currency,
  unit,
});

export const profileRecord = ({ settings }, row) =>
  Object.assign({}, row, {
    services: row.services.map(serviceOf),
    publicUrl: `${settings.publicUrl}/p/${row.slug}`,
  });

/** A professional who is the viewer, or is published, active and not blocked either way. */
export async function requireProfessional(context, viewer, id) {
  const row = await withOwner(context.db)
    .where('p.id', '=', id)
    .where(viewer.mayOpenProfile)
    .executeTakeFirst();
  if (!row) throw refuse.profileUnavailable();
  return profileRecord(context, row);
}
