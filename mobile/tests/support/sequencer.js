const { readFileSync } = require('node:fs');
const Sequencer = require('@jest/test-sequencer').default;

const isWanted = ({ path, context }) =>
  context.config.displayName.name === 'ios' ||
  /Platform\.OS|@android/.test(readFileSync(path, 'utf8'));

/**
 * Every file runs on iOS. One runs on Android too if it reads `Platform.OS` or says `@android`.
 * A list of files in the configuration would empty Jest's cache with each new one.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests.filter(isWanted));
  }
};
