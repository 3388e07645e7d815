import Negotiator from 'negotiator';

export const languageOf = (headers) => new Negotiator({ headers }).language(['en', 'de']) ?? 'en';
