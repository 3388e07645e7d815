import { formatMoney } from '#rules/money.js';
import { quoteStanding } from '#rules/quotes.js';
import { currentLocale, i18n } from '#mobile/platform/i18n';

const standInNames = { deleted: 'deletedUser', unavailable: 'unavailableUser' };

export const isNameless = ({ closed }) => closed in standInNames;

export const nameOf = ({ other, closed }) =>
  isNameless({ closed }) ? i18n.t(standInNames[closed]) : other.displayName;

export const quoteAmount = ({ amount, currency }) => formatMoney(amount, currency, currentLocale());

/** Any message as one line of text. */
export function summaryOf({ kind, text, media, quote }) {
  if (kind === 'quote') return i18n.t('chat:summary.quote', { amount: quoteAmount(quote) });
  if (kind === 'decision')
    return i18n.t(`chat:summary.${quoteStanding(quote)}`, { amount: quoteAmount(quote) });
  if (kind === 'document' && media && !text) return media.name;
  return text || i18n.t(kind === 'image' ? 'chat:summary.photo' : 'chat:summary.erased');
}

export function formatSize(bytes) {
  const kilobytes = Math.max(1, Math.round(bytes / 1024));
  if (kilobytes < 1024) return `${kilobytes} KB`;
  return `${(kilobytes / 1024).toLocaleString(currentLocale(), { maximumFractionDigits: 1 })} MB`;
}

/** Whether the other side is a professional whose profile can be seen. */
export const hasProfile = ({ role, category }) => role === 'seeker' && category !== null;
