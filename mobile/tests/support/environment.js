const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { openNetworkSwitch } = require('./network-switch');

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.networkSwitch = await openNetworkSwitch(process.env.TEST_SERVER_URL);
    this.global.networkSwitch = this.networkSwitch;
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.networkSwitch.url;
    // Loaded here, outside Jest's sandbox, since it is the server's own Node code.
    const { peopleOn } = require('../../../server/testing/people.js');
    this.global.people = peopleOn(process.env.TEST_SERVER_URL);
    this.global.startTestServer = (options) =>
      require('../../../server/testing/server.js').startTestServer(options);
    this.global.fixtures = {
      ...require('../../../server/testing/lists.js'),
      ...require('../../../server/testing/referrals.js'),
      ...require('../../../server/testing/saved.js'),
      ...require('../../../server/testing/scene.js'),
    };
    this.global.chatFixtures = {
      ...require('../../../server/testing/chat.js'),
      ...require('../../../server/testing/files.js'),
    };
    // The Expo preset replaces these with versions that need a phone; setup.js puts them back.
    this.global.nodeNetworking = {
      fetch,
      FormData,
      Blob,
      File,
      Headers,
      Response,
      AbortController,
    };
  }

  async teardown() {
    this.networkSwitch?.close();
    await super.teardown();
  }
};
