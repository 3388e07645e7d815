import { categoryOne } from '#mobile/entities/category/category';
import { i18n } from '#mobile/platform/i18n';

/** The text at `key`, or where a trade is known, the one that names it: "… for a roofer". */
export const withTrade = (key, category, values) =>
  category && category !== 'other'
    ? i18n.t(`asks:${key}Trade`, { ...values, ...categoryOne(category) })
    : i18n.t(`asks:${key}`, values);
