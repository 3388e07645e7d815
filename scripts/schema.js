import { writeFile } from 'node:fs/promises';
import { installServer } from './support/setup.js';

await installServer();
const { describeSchema, schemaFile } = await import('#server/testing/schema.js');
await writeFile(schemaFile, await describeSchema());
