// The `goodword` command for a clone, which must first install and build.
import { buildWebApp } from './support/setup.js';

await buildWebApp();
await import('../server/cli.js');
