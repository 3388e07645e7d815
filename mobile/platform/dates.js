import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { currentLocale, i18n } from './i18n';

// Building a formatter is slow on Hermes, and lists format many dates.
const formatters = new Map();

function format(date, options) {
  const key = currentLocale() + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(currentLocale(), options));
  return formatters.get(key).format(new Date(date));
}

export const isSameDay = (a, b) => new Date(a).toDateString() === new Date(b).toDateString();

export const formatTime = (date) => format(date, { hour: 'numeric', minute: '2-digit' });

export const formatDate = (date) =>
  format(date, { day: 'numeric', month: 'short', year: 'numeric' });

export function formatDay(date, now = Date.now()) {
  const yesterday = new Date(now);
  yesterday.setDate(yesterday.getDate() - 1);
  if (isSameDay(date, now)) return i18n.t('today');
  return isSameDay(date, yesterday) ? i18n.t('yesterday') : formatDate(date);
}

export function formatAge(date, now = Date.now()) {
  const age = now - new Date(date).getTime();
  if (age < MINUTE) return i18n.t('age.now');
  if (age < HOUR) return i18n.t('age.minutes', { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('age.hours', { count: Math.floor(age / HOUR) });
  return i18n.t('age.days', { count: Math.floor(age / DAY) });
}
