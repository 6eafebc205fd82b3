const Sequencer = require('@jest/test-sequencer').default;

const isLongest = ({ path }) => path.endsWith('offline.test.js');

/** With no earlier run to go by, Jest starts the largest files first, and the slowest is not one. */
module.exports = class extends Sequencer {
  async sort(tests) {
    return (await super.sort(tests)).sort((a, b) => isLongest(b) - isLongest(a));
  }
};
