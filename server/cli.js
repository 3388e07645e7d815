#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { reportFailure } from './operator-error.js';
import { settingDescriptions } from './settings.js';

const { description, version } = createRequire(import.meta.url)('../package.json');

// Each command loads only when it is called, so that --help answers at once.
const lazily =
  (file, name) =>
  async (...args) =>
    (await import(`./commands/${file}.js`))[name](...args);

const settingsHelp = settingDescriptions.map(
  (setting) => `  ${setting.name.padEnd(20)}${setting.description}`,
);

program
  .name('goodword')
  .description(description)
  .version(version)
  .addHelpText('afterAll', `\nSettings, from the environment:\n${settingsHelp.join('\n')}`);

program
  .command('serve')
  .description('run the server and the web app')
  .option(
    '--test',
    'an empty server for tests: loopback, code 000000, test receipts, no rate limits',
  )
  .action(lazily('serve', 'serve'));

program
  .command('demo')
  .description('run the server with a sample town, in a data folder of its own')
  .action(lazily('demo', 'demo'));

program
  .command('backup')
  .description('save the database and media into a new folder; the server may be running')
  .argument('<folder>')
  .action(lazily('backup', 'backup'));

program
  .command('restore')
  .description('load a backup into a new DATA_DIR, or into an empty PostgreSQL database')
  .argument('<folder>')
  .option('--skip-damaged', 'leave out media files that are damaged, and restore the rest')
  .action(lazily('backup', 'restore'));

const reports = program.command('reports').description('review what users have reported');

reports
  .command('list', { isDefault: true })
  .description('show the open reports, oldest first')
  .option('--all', 'include the closed ones')
  .option('--json', 'print JSON')
  .action(lazily('reports', 'list'));

reports
  .command('dismiss <number>')
  .description('close a report and leave the content as it is')
  .action(lazily('reports', 'dismiss'));

reports
  .command('take-down <number>')
  .description('remove what was reported; for a person, suspend them')
  .action(lazily('reports', 'takeDown'));

const accounts = program.command('accounts').description('suspend accounts, and find made-up ones');

accounts
  .command('suspend <user-id>')
  .description('hide an account with its profile and recommendations, and sign it out')
  .action(lazily('accounts', 'suspend'));

accounts
  .command('restore <user-id>')
  .description('undo a suspension')
  .action(lazily('accounts', 'restore'));

accounts
  .command('take-down-profile <user-id>')
  .description('unpublish a professional profile, and keep it so')
  .action(lazily('accounts', 'takeDownProfile'));

accounts
  .command('restore-profile <user-id>')
  .description('let its owner publish it again')
  .action(lazily('accounts', 'restoreProfile'));

accounts
  .command('delete <user-id>')
  .description('erase a suspended account, as if its owner had asked; this cannot be undone')
  .action(lazily('accounts', 'remove'));

accounts
  .command('suspicious')
  .description('list professionals whose recommenders look made up, with the evidence')
  .option('--json', 'print JSON')
  .action(lazily('accounts', 'suspicious'));

program
  .command('places')
  .description('manage the data behind place search')
  .command('import')
  .description('load postcodes, in place of what their countries had; the server may be running')
  .argument('<file...>', 'GeoNames postal-code files, .txt or .zip')
  .action(lazily('places', 'importFiles'));

await program.parseAsync().catch(reportFailure);
