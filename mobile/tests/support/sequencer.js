const Sequencer = require('@jest/test-sequencer').default;
const { canShare, runsOn } = require('./file-choice');

// A list of files in the configuration would empty Jest's cache with each new one.
module.exports = class extends Sequencer {
  sort(tests) {
    const together = tests.some(({ path }) => path.endsWith('together.test.js'));
    const isWanted = ({ path, context }) =>
      runsOn(context.config.displayName.name, path) && !(together && canShare(path));
    return super.sort(tests.filter(isWanted));
  }
};
