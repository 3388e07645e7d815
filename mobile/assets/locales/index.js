import de from './de';
import en from './en';

export const bundled = { en, de };

export const onDemand = {};
