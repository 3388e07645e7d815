const title = /^(?:dr|prof|mr|mrs|ms|mx|miss|sir|herr|frau|med|dent|dipl\.?-\p{L}+|the)\.?$/iu;

/** All of a name that a page shows to people who have not signed in. */
export function firstName(displayName) {
  const words = displayName.trim().split(/\s+/);
  const first = words.find((word) => /\p{L}/u.test(word) && !title.test(word)) ?? words[0];
  return first.replace(/(?<=\p{L})(?:['’]s|[,;:])$/u, '');
}
