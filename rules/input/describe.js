/** A zod issue with its own wording, for `refine` or `addIssue`. */
export const problem = (en, de, path = []) => ({
  code: 'custom',
  message: en,
  params: { en, de },
  path,
});

const wordings = {
  en: {
    required: 'Fill this in.',
    invalid: 'This is not a valid value.',
    number: 'Enter a number.',
    int: 'Enter a whole number.',
    choice: 'Choose one of the options.',
    tooShort: (min) => `Use at least ${min} characters.`,
    tooLong: (max) => `Use at most ${max} characters.`,
    tooFew: (min) => `Add at least ${min}.`,
    tooMany: (max) => `At most ${max} are allowed.`,
    atLeast: (min) => `Enter ${min} or more.`,
    above: (min) => `Enter more than ${min}.`,
    atMost: (max) => `Enter ${max} or less.`,
  },
  de: {
    required: 'Fülle dieses Feld aus.',
    invalid: 'Dieser Wert ist ungültig.',
    number: 'Gib eine Zahl ein.',
    int: 'Gib eine ganze Zahl ein.',
    choice: 'Wähle eine der Optionen.',
    tooShort: (min) => `Verwende mindestens ${min} Zeichen.`,
    tooLong: (max) => `Verwende höchstens ${max} Zeichen.`,
    tooFew: (min) => `Füge mindestens ${min} hinzu.`,
    tooMany: (max) => `Höchstens ${max} sind erlaubt.`,
    atLeast: (min) => `Gib mindestens ${min} ein.`,
    above: (min) => `Gib mehr als ${min} ein.`,
    atMost: (max) => `Gib höchstens ${max} ein.`,
  },
};

/** A zod issue as one sentence, the same beside a form's field and in the server's answer. */
export function describeIssue(issue, language) {
  const say = wordings[language];
  const amount = (bound) => bound.toLocaleString(language);
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string')
        return issue.minimum === 1 ? say.required : say.tooShort(issue.minimum);
      if (issue.origin === 'array') return say.tooFew(issue.minimum);
      return (issue.inclusive ? say.atLeast : say.above)(amount(issue.minimum));
    case 'too_big':
      return ({ string: say.tooLong, array: say.tooMany }[issue.origin] ?? say.atMost)(
        amount(issue.maximum),
      );
    case 'invalid_type':
      return (
        { number: say.number, int: say.int, string: say.required }[issue.expected] ?? say.invalid
      );
    case 'invalid_value':
      return say.choice;
    default:
      return issue.params?.[language] ?? say.invalid;
  }
}
