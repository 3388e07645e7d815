/** A tap this soon after another (ms), and this near it (points), is the same gesture. */
export const doubleTap = { within: 400, reach: 24 };
