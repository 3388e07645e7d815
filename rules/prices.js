import { formatPrice } from './money.js';

/** The price for a card: that of the service named `matched`, else the lowest paid one. */
export function cardPrice(services, matched) {
  const named = services.find(({ name }) => name === matched);
  if (named) return { hasDearer: false, ...named };
  const paid = services.filter(({ price }) => price > 0);
  if (paid.length === 0) return services[0] ? { hasDearer: false, ...services[0] } : null;
  // Prices in different currencies can't be compared, so the first one's currency leads.
  const [lowest, ...others] = paid
    .filter(({ currency }) => currency === paid[0].currency)
    .sort((one, other) => one.price - other.price);
  return { hasDearer: others.some(({ price }) => price > lowest.price), ...lowest };
}

/** "from €60 per hour". "Free" by itself would speak for all the work, so it names its service. */
export function formatCardPrice({ name, hasDearer, ...service }, locale) {
  const price = formatPrice(service, locale, { isLowest: hasDearer });
  return service.price === 0 && name ? `${name}: ${price}` : price;
}
