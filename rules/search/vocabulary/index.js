import { beauty } from './beauty.js';
import { building } from './building.js';
import { care } from './care.js';
import { health } from './health.js';
import { household } from './household.js';
import { lessons } from './lessons.js';
import { mechanics } from './mechanics.js';
import { office } from './office.js';
import { utilities } from './utilities.js';

/**
 * The everyday words for each category, in each language, as comma-separated lists of four kinds:
 *
 * - trade: what the job and the person who does it are called
 * - clear: things and troubles that point to the category on their own
 * - specialities: as clear, but only some professionals of the category offer them
 * - hints: words that only tip the balance
 *
 * Entries are dictionary forms: plurals, tenses, compounds and typos are worked out from them.
 * The words of a phrase match in any order, and "a|b c" stands for "a c" and "b c".
 * Where two categories tie, the one listed first leads.
 */
export const vocabulary = {
  ...utilities,
  ...building,
  ...mechanics,
  ...household,
  ...care,
  ...health,
  ...beauty,
  ...lessons,
  ...office,
};
