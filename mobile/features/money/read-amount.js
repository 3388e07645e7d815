import { decimalsOf } from '#rules/currencies.js';
import { formatForTyping, parseAmount } from '#rules/money.js';
import { currentLocale, i18n } from '#mobile/platform/i18n';

/** What was typed into an amount field, as `{ amount }` or as an `{ error }` fit to show. */
export function readAmount(typed, currency) {
  const locale = currentLocale();
  const { amount, problem } = parseAmount(typed, currency, locale);
  if (!problem) return { amount };
  const decimals = decimalsOf(currency);
  const error = i18n.t(`money:problems.${problem}`, {
    currency,
    decimals,
    context: decimals === 0 ? 'whole' : undefined,
    example: formatForTyping(decimals === 0 ? 1200 : 1200.5, currency, locale),
  });
  return { error };
}
