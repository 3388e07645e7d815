// The `goodword` command for a clone, which must first install and build.
import { stopWhenNpmDoes } from './support/programs.js';
import { buildWebApp } from './support/setup.js';

stopWhenNpmDoes();
await buildWebApp();
await import('#server/cli.js');
