import { tradesOfService } from './entry-words.js';
import { readTrades } from './query.js';

/** The ids of the categories that a text is about, best first. Empty where it is unclear. */
export function suggestCategories(text) {
  const { categories, isConfident } = readTrades(text);
  return isConfident ? categories : [];
}

/** The categories that services point to beyond those `chosen`, each with a service that does. */
export function categoriesFromServices(services, chosen) {
  const found = services.flatMap((service) =>
    tradesOfService(service)
      .filter(({ categories }) => !categories.some((id) => chosen.includes(id)))
      .map(({ categories: [id] }) => ({ id, service })),
  );
  return found.filter(({ id }, at) => found.findIndex((one) => one.id === id) === at);
}
