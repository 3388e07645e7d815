import en from './en';

// A browser fetches a language when it is wanted. English stands in if that fails.
export const bundled = { en };

export const onDemand = { de: () => import('./de') };
