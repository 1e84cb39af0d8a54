#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { email } from '@resident/domain/core/fields';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { OperatorError } from '../core/operator-error';
import { adminAdd } from './admin';
import { demo } from './demo';
import { doctor } from './doctor';
import { importFile } from './import';
import { importCommand } from './import-flags';
import { serve } from './serve';
import { settingsPage } from './settings-page';
import { worker } from './worker';

// The build puts the web app beside this file. Run from source, the server has the API alone.
const besideBundle = join(import.meta.dirname, 'web');
const webRoot = existsSync(besideBundle) ? besideBundle : undefined;

function emailArgument(typed: string): string {
  const { data: address } = email.safeParse(typed);
  if (!address) throw new OperatorError(`${JSON.stringify(typed)} is not an email address.`);
  return address;
}

const program = new Command('resident')
  .description('Runs Resident. Settings are environment variables: see "resident settings".')
  .version(version);

program
  .command('demo')
  .description('try it on this computer, with a sample portfolio')
  .action(() => demo(webRoot));

program
  .command('serve')
  .description('run it for real, on PostgreSQL and your mail server')
  .action(() => serve(webRoot));

program.command('worker').description('run jobs alone, with the settings of "serve"').action(worker);

program
  .command('doctor')
  .description('try the settings of "serve", and say what is wrong')
  .option('--mail-to <address>', 'also send a trial mail', emailArgument)
  .action(doctor);

program
  .command('settings')
  .description('describe every setting')
  .action(() => console.log(settingsPage()));

program
  .command('admin')
  .description("manage the operator's admins")
  .command('add')
  .description('make someone an admin of the portfolio in DATABASE_URL')
  .argument('<email>', 'the address with which they will sign in', emailArgument)
  .action(adminAdd);

program.addCommand(importCommand().action(importFile));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
