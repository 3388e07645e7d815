import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { clientConfig } from './database/client-config.js';

// NOTIFY takes less than 8,000 bytes. The adapter's default lets exactly that many through.
const payloadThreshold = 7999;

/**
 * Carries socket events between the processes on one PostgreSQL. `onListening` is called whenever
 * this process starts to hear the others: at first, and after each lost connection.
 */
export function createRelay({ databaseUrl, log, onListening }) {
  const config = clientConfig(databaseUrl);
  const errorHandler = (error) => log.warn({ err: error }, 'socket relay failed');

  const publisher = new pg.Pool({ ...config, max: 2 }).on('error', errorHandler);

  // The adapter never returns a broken listener to a pool, which every outage would then shrink.
  async function connect() {
    const client = new pg.Client(config).on('error', errorHandler);
    await client.connect();
    return {
      on: (event, handler) => client.on(event, handler),
      removeAllListeners: (event) => client.removeAllListeners(event),
      release: () => void client.end(),
      // A listener that breaks also ends, and that alone makes the adapter connect again.
      query: (listen) => client.query(listen).then(onListening, errorHandler),
    };
  }

  const query = (text, values) => publisher.query(text, values);
  const adapterFor = createAdapter({ connect, query }, { errorHandler, payloadThreshold });
  let outgoing = Promise.resolve();

  // Events leave in order, and this process's own sockets do not wait for them to have left.
  function adapter(namespace) {
    const made = adapterFor(namespace);
    const publish = made.doPublish.bind(made);
    made.doPublish = async (message) => {
      outgoing = outgoing.then(() => publish(message)).catch(errorHandler);
      return '';
    };
    return made;
  }

  return { adapter, close: () => outgoing.then(() => publisher.end()) };
}
