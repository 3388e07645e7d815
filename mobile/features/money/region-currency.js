import currencyByCountry from 'country-to-currency';
import { isCurrency } from '#rules/money.js';

/** The currency of a country such as 'GB', if it is known. */
export const currencyOfRegion = (region) =>
  [currencyByCountry[region?.toUpperCase()]].find(isCurrency);
