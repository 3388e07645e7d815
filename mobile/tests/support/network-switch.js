const net = require('node:net');

/** A TCP relay in front of the server, so that a test can really cut the app off. */
async function openNetworkSwitch(serverUrl) {
  let target = new URL(serverUrl);
  const connections = new Set();
  const links = new Set();
  let state = 'up';

  const relay = net.createServer((client) => {
    connections.add(client);
    client.on('error', () => {}).on('close', () => connections.delete(client));
    if (state === 'down') return client.destroy();
    if (state === 'silent') return;
    const server = net.connect(target.port, target.hostname);
    server.on('error', () => client.destroy());
    client.on('close', () => server.destroy());
    client.once('data', (request) => links.add({ client, server, request: String(request) }));
    client.pipe(server).pipe(client);
  });
  await new Promise((resolve) => relay.listen(0, '127.0.0.1', resolve));

  function switchTo(next) {
    if (next === state) return;
    state = next;
    connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    switchTo,
    /** Leads the app to another server, or back to the shared one. */
    leadTo(url = serverUrl) {
      target = new URL(url);
      connections.forEach((connection) => connection.destroy());
    },
    /** Those whose request matches carry nothing more, and neither end is told. */
    abandonConnections(pattern) {
      for (const { client, server, request } of links) {
        if (!pattern.test(request)) continue;
        client.unpipe(server);
        server.unpipe(client);
      }
    },
    close() {
      switchTo('down');
      relay.close();
    },
  };
}

module.exports = { openNetworkSwitch };
