import { beauty } from './beauty.js';
import { care } from './care.js';
import { construction } from './construction.js';
import { finishing } from './finishing.js';
import { health } from './health.js';
import { homeServices } from './home-services.js';
import { household } from './household.js';
import { lessons } from './lessons.js';
import { mechanics } from './mechanics.js';
import { occasions } from './occasions.js';
import { office } from './office.js';
import { therapies } from './therapies.js';
import { utilities } from './utilities.js';

export { specialities } from './specialities.js';

// Work that no category covers, so that its words lead to no trade at all.
const other = {
  en: {
    sure: `tune|tuner|tuning|repair|restring piano|guitar|violin, jeweller, jeweler, goldsmith,
      watchmaker, clock|wristwatch|necklace repair|fix, taxi, chauffeur, detective, astrologer,
      travel_agent`,
  },
  de: {
    sure: `klavier|flügel stimmen|verstimmt, klavierstimmer, juwelier, goldschmied, uhrmacher,
      uhr reparieren, taxi, detektiv, reisebüro`,
  },
};

/**
 * The everyday words for each category, in each language, as comma-separated lists:
 *
 * - sure: work and troubles that can hardly be another trade's
 * - clear: things that point to the category, unless something surer points elsewhere
 * - hints: words that only tip the balance
 *
 * Entries are dictionary forms: plurals, tenses, compounds and typos are worked out from them.
 * The words of a phrase match in any order with a few others between, "a|b c" stands for "a c"
 * and "b c", and "a_b" must stand together. What a trade is called is in trade-names.js.
 */
export const vocabulary = {
  ...utilities,
  ...construction,
  ...finishing,
  ...household,
  ...homeServices,
  ...mechanics,
  ...care,
  ...health,
  ...therapies,
  ...beauty,
  ...lessons,
  ...occasions,
  ...office,
  other,
};
