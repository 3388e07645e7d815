// Each row: an ending, what may replace it in the dictionary form, and the shortest stem.
const endings = [
  ['ies', ['y'], 3],
  ['ied', ['y'], 3],
  ['ves', ['f', 've'], 3],
  ['s', [''], 3],
  ['es', ['', 'e'], 3],
  ['ing', ['e', ''], 3],
  ['ed', ['e', ''], 3],
  ['y', ['', 'e'], 4],
  ['ln', ['l'], 4],
  ['rn', ['r'], 4],
  ['en', ['', 'e'], 3],
  ['e', ['en', ''], 4],
  ['er', ['', 'e'], 4],
  ['ern', [''], 4],
  ['em', [''], 4],
  ['in', [''], 5],
  ['innen', [''], 5],
  ['t', ['en', 'n'], 4],
  ['ht', ['hen'], 2],
  ['et', ['en'], 4],
  ['te', ['t', 'en', 'n'], 4],
  ['ten', ['en', 'n'], 4],
  ['ter', ['en', 'n'], 4],
  ['tes', ['en', 'n'], 4],
  ['end', ['en'], 4],
  ['ende', ['en'], 4],
  ['enden', ['en'], 4],
  ['ender', ['en'], 4],
  ['endes', ['en'], 4],
  ['ung', ['en'], 4],
];

// "dripping" gives "drip", and "gestrichen" or "aufgebaut" lose their "ge".
const undoubled = (stem) => stem.replace(/([^aeious])\1$/, '$1');
const withoutParticiple = (word) =>
  word.replace(/^(ab|an|auf|aus|ein|um|zu)?(?:ge|zu)(?=.{4})/, '$1');

const stripped = (word) =>
  endings
    .filter(
      ([ending, , shortest]) => word.endsWith(ending) && word.length - ending.length >= shortest,
    )
    .flatMap(([ending, replacements]) => {
      const stem = word.slice(0, -ending.length);
      const forms = replacements.map((replacement) => stem + replacement);
      return ['ing', 'ed', 'y'].includes(ending) ? [...forms, undoubled(stem)] : forms;
    });

/** The word, then the English and German dictionary forms it could come from, likeliest first. */
export function dictionaryForms(word) {
  const plain = withoutParticiple(word);
  return [...new Set([word, ...stripped(word), plain, ...stripped(plain)])];
}
