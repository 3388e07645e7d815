import { currenciesSigned, decimalsOf } from './currencies.js';
import { withWesternDigits } from './digits.js';

export const priceUnits = ['fixed', 'hour', 'visit', 'from'];

export const isCurrency = (code) => decimalsOf(code) !== undefined;

export const fromMinorUnits = (minorUnits, currency) =>
  Number(minorUnits) / 10 ** decimalsOf(currency);

/** 120.5 EUR is 12050. Null when the currency has no coin that small. */
export function toMinorUnits(amount, currency) {
  const minorUnits = Math.round(amount * 10 ** decimalsOf(currency));
  const exact = Number.isSafeInteger(minorUnits) && fromMinorUnits(minorUnits, currency) === amount;
  return exact ? minorUnits : null;
}

const decimalMarkOf = (locale) =>
  new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';

const withWesternMarks = (text) =>
  withWesternDigits(text)
    .replace(/\u066b/g, '.')
    .replace(/[\u066c'’]/g, ' ');

// Thousands in threes, or India's lakhs: 1,20,000.
const groupedDigits = /^[1-9]\d{0,2}(?:([ .,])(?:\d{2}\1)*\d{3}(?:\1\d{3})*)$/;

function readFigure(figure, currency, locale) {
  const threeAfterOneMark = figure.match(/^[1-9]\d{0,2}([.,])\d{3}$/);
  if (threeAfterOneMark) {
    // "1.200" is a thousand or a fraction. It is taken only when language and currency agree.
    const isDecimalMark = threeAfterOneMark[1] === decimalMarkOf(locale);
    const decimals = decimalsOf(currency);
    if (decimals === 3 && isDecimalMark) return { amount: Number(figure.replace(',', '.')) };
    if (decimals === 3 || (decimals === 2 && isDecimalMark)) return { problem: 'ambiguous' };
  }
  if (/^\d+$/.test(figure) || groupedDigits.test(figure)) {
    return { amount: Number(figure.replace(/\D/g, '')) };
  }
  const [, whole, mark, fraction] = figure.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!mark || whole.includes(mark) || !(/^\d*$/.test(whole) || groupedDigits.test(whole))) {
    return { problem: 'invalid' };
  }
  return { amount: Number(`0${whole.replace(/\D/g, '')}.${fraction}`) };
}

/**
 * Reads an amount as people type it: "120,50", "1,200.50", "1 200", "€120".
 * Gives { amount }, or { problem }: 'empty', 'invalid', 'ambiguous', 'decimals' or 'currency'.
 */
export function parseAmount(typed, currency, locale = 'en') {
  // Normalising would make plain digits of the raised cents in "120⁵⁰".
  if (/\p{No}/u.test(typed)) return { problem: 'invalid' };
  // The dash of "120,-" and "120/-" stands for no cents, and only at the end.
  const text = withWesternMarks(typed)
    .replace(/(\d)\/-$/, '$1')
    .replace(/(\d[.,])[-–—]+(?=\D*$)/, '$1')
    .trim();
  if (!text) return { problem: 'empty' };

  // A full stop belongs to the sign in "Fr.50", and to the figure in "$.50".
  const parts = text.match(/^(\p{L}+\.|F CFA|[^\d\s.,]*)\s*([.,]?\d(?:[\d .,]*[\d.,])?)\s*(\D*)$/u);
  if (!parts) return { problem: 'invalid' };
  const [, before, figure, after] = parts;
  for (const signed of [before, after].filter(Boolean).map(currenciesSigned)) {
    if (!signed.includes(currency)) return { problem: signed.length ? 'currency' : 'invalid' };
  }

  const read = readFigure(figure, currency, locale);
  return read.problem || toMinorUnits(read.amount, currency) !== null
    ? read
    : { problem: 'decimals' };
}

// Building a formatter costs far more than using it, and lists format many prices.
const formatters = new Map();

function formatAmount(amount, currency, locale, style) {
  const decimals = Number.isInteger(amount) ? 0 : decimalsOf(currency);
  const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals, ...style };
  const key = locale + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(locale, options));
  return formatters.get(key).format(amount);
}

/** "€120", "€120.50": a round amount shows no zeros. */
export const formatMoney = (amount, currency, locale) =>
  formatAmount(amount, currency, locale, { style: 'currency', currency });

/** An amount for a text field, in a form that parseAmount reads back in the same locale. */
export const formatForTyping = (amount, currency, locale) =>
  formatAmount(amount, currency, locale, { useGrouping: false });

const priceWording = {
  en: { free: 'Free', fixed: '%', hour: '% per hour', visit: '% per visit', from: 'from %' },
  de: { free: 'Kostenlos', fixed: '%', hour: '% pro Stunde', visit: '% pro Termin', from: 'ab %' },
};

/** With `isLowest` it reads "from", whatever its unit. */
export function formatPrice({ price, currency, unit }, locale = 'en', { isLowest } = {}) {
  const wording = priceWording[locale.slice(0, 2)] ?? priceWording.en;
  if (price === 0 && unit !== 'from') return wording.free;
  const phrase =
    isLowest && unit !== 'from' ? wording.from.replace('%', wording[unit]) : wording[unit];
  return phrase.replace('%', () => formatMoney(price, currency, locale));
}
