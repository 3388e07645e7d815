const { readFileSync } = require('node:fs');

const says = (file, pattern) => pattern.test(readFileSync(file, 'utf8'));

exports.runsOn = (platform, file) => platform === 'ios' || says(file, /Platform\.OS|@android/);

/** Whether the file can use an app that other files have loaded. */
exports.canShare = (file) => !says(file, /jest\.mock\(|@alone/);
