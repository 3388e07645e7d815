// Phones have every screen in their bundle.
export function preloadRoutes() {}
