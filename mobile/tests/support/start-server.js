/** Starts one real server, which every test file on both presets shares. */
module.exports = async () => {
  const data = await require('../../../server/testing/scratch.js').migratedData();
  const server = await require('../../../server/testing/process.js').startServerProcess(data);
  globalThis.testServer = { server, data };
  process.env.TEST_SERVER_URL = server.url;
};
