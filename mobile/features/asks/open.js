import { router } from 'expo-router';
import { openSheet } from '#mobile/platform/sheets';

/** "Ask your circle". `start` may hold a `category`, the `search` that found too few, and a `friend`. */
export const askCircle = (start = {}) => openSheet('ask', start);

export const showAsk = ({ id }) => router.push(`/asks/${id}`);

export const answerAsk = (ask) => openSheet('answer', { ask });
