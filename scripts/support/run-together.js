// Loads the test files in TEST_FILES into this one process.
import { pathToFileURL } from 'node:url';

await Promise.all(JSON.parse(process.env.TEST_FILES).map((file) => import(pathToFileURL(file))));
