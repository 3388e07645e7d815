export const PLUS_PRODUCT_ID = 'goodword.plus.monthly';

export const PLUS_PERIOD_DAYS = 30;

export const storePlatforms = ['ios', 'android'];

export const tiers = ['free', 'plus'];
