const { once } = require('node:events');

module.exports = async () => {
  const { child, data } = globalThis.testServer;
  if (child.kill()) await once(child, 'exit');
  await data.remove();
};
