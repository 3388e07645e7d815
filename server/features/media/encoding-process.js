// Encodes one heavy photo and ends. In the server, each thread's allocator would keep that memory.
import { encodePhoto } from './encoding.js';

process.once('message', async (job) => {
  process.send(await encodePhoto(job), () => process.disconnect());
});
