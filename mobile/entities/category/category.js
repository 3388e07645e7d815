import { categoryById } from '#rules/categories.js';
import { i18n } from '#mobile/platform/i18n';

export const categoryName = (id) => categoryById[id].name[i18n.language];

export const categoryIcon = (id) => categoryById[id].icon;
