/** A service at its usual price in euro, with what clients say of it. "@" is the first name. */
export const service = (name, price, unit, ...stories) => ({ name, price, unit, stories });
