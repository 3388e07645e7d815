import * as screens from './deferred-screens';

// Phones have every screen in their bundle.
export const deferred = (name) => screens[name];

export function loadDeferred() {}
