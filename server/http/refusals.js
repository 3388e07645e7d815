/** An answer that the server gives on purpose, worded in each language. */
export class Refusal extends Error {
  constructor({ status, code, field, wording }) {
    super(wording.en);
    Object.assign(this, { status, code, field, wording });
  }

  body(language) {
    return { code: this.code, message: this.wording[language], field: this.field };
  }
}

/**
 * Turns `{ someCode: { status, en, de, field? } }` into functions that make a Refusal.
 * A wording may be a function of the details passed: `throw refuse.someCode({ max })`.
 */
export function defineRefusals(definitions) {
  const define = ([name, { status, field, en, de }]) => {
    if (!status || !en || !de)
      throw new Error(`Refusal ${name} needs a status, English and German`);
    const code = name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
    const word = (wording, details) => (typeof wording === 'function' ? wording(details) : wording);
    const make = (details) =>
      new Refusal({
        status,
        code,
        field,
        wording: { en: word(en, details), de: word(de, details) },
      });
    return [name, make];
  };
  return Object.fromEntries(Object.entries(definitions).map(define));
}
