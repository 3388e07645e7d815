import { createHash } from 'node:crypto';
import { stopWords } from '#rules/search/common-words.js';
import { vocabulary } from '#rules/search/vocabulary/index.js';
import { tradeNames } from '#rules/search/vocabulary/trade-names.js';
import { nameWords } from '#rules/search/words.js';

// Raise this for a change to the stored words that neither the sample nor the lists would show.
const REVISION = 1;

const sample = `Anne-Marie O’Brien recommended Terrassenüberdachung, Heizungswartung in Gießen, Łódź
  Muenchen 24/7 エアコンクリーニング 空调 ล้างแอร์ 에어컨청소 علی الكهرباء Ελένη`;

/** Differs between any two servers that would store other words for the same text. */
export const wordIndexVersion = createHash('sha256')
  .update(JSON.stringify([REVISION, nameWords(sample), [...stopWords], vocabulary, tradeNames]))
  .digest('hex')
  .slice(0, 16);
