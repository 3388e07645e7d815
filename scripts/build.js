import { buildWebApp } from './support/setup.js';

await buildWebApp();
