// @alone: loads the app once for all the files that can share it. Each still runs by itself, too.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import './support/app';
import { canShare, runsOn } from './support/file-choice';

for (const name of readdirSync(__dirname).filter((each) => /\.test\.jsx?$/.test(each))) {
  const file = path.join(__dirname, name);
  if (canShare(file) && runsOn(Platform.OS, file)) {
    describe(name, () => {
      beforeAll(() => jest.clearAllMocks());
      require(file);
    });
  }
}
