import { i18n } from '#mobile/platform/i18n';
import { useCatalogue } from './catalogue';

// One that the catalogue lacks, being newer than its last load, goes by its id: "Pool care".
function categoryOf(id) {
  const { byId } = useCatalogue.getState();
  if (byId[id]) return byId[id];
  const name = id.charAt(0).toUpperCase() + id.slice(1).replaceAll('-', ' ');
  return { ...byId.other, names: { en: name, de: name }, sensitive: true };
}

export const categoryName = (id) => categoryOf(id).names[i18n.language];

export const categoryIcon = (id) => categoryOf(id).icon;

/** One such professional, as `{ nominative, accusative, dative }`: "a roofer", "einem Dachdecker". */
export const categoryOne = (id) => categoryOf(id).one[i18n.language];

export const isSensitive = (id) => categoryOf(id).sensitive;

/** A professional's trades, the main one first. */
export const categoriesOf = ({ category, otherCategories = [] }) => [category, ...otherCategories];

export const categoryNames = (ids) => ids.map(categoryName).join(', ');
