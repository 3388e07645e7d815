// Preloaded into a server. Once DATA_DIR/log-calls exists, each write and sync of the embedded
// database's log is named in it.
import fs from 'node:fs';
import { join } from 'node:path';

const record = join(process.env.DATA_DIR, 'log-calls');
const log = join(process.env.DATA_DIR, 'database/pg_wal');

const isLog = (descriptor) =>
  fs
    .readdirSync(log)
    .some((name) => fs.statSync(join(log, name)).ino === fs.fstatSync(descriptor).ino);

for (const name of ['writeSync', 'fsyncSync']) {
  const real = fs[name];
  fs[name] = (descriptor, ...rest) => {
    if (fs.existsSync(record) && isLog(descriptor)) fs.appendFileSync(record, `${name}\n`);
    return real(descriptor, ...rest);
  };
}
