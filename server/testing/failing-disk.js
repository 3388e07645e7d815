// Preloaded into a server. Its embedded database finds the disk full once DATA_DIR/full exists.
import fs from 'node:fs';
import { join } from 'node:path';

const { writeSync } = fs;
fs.writeSync = (descriptor, ...rest) => {
  if (fs.existsSync(join(process.env.DATA_DIR, 'full')) && fs.fstatSync(descriptor).isFile()) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};
