// Bookkeeping that no test reads.
import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as react } from 'react';

// The preset's clock is a mock, which keeps each of React's millions of calls.
performance.now = Date.now;

// React records a stack for each element, until it counts too many.
Object.defineProperty(react, 'recentlyCreatedOwnerStacks', { get: () => Infinity, set() {} });
Error.stackTraceLimit = 10;

// Each read of one of these would ask Jest for its module again.
const reactNative = require('react-native');
for (const name of ['Platform', 'StyleSheet', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
