// Apart from currencies.js, so that the table stays out of the web app's first script.
import currencyByCountry from 'country-to-currency';
import { isCurrency } from './money.js';

/** The currency of a country such as 'GB', if it is known. */
export const currencyOfRegion = (region) =>
  [currencyByCountry[region?.toUpperCase()]].find(isCurrency);
