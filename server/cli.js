#!/usr/bin/env node
import { Command } from 'commander';
import { addAddressesCommand } from './commands/addresses.js';
import { addAdminCommands } from './commands/admin.js';
import { addBackupCommands } from './commands/backup.js';
import { addCompanyCommands } from './commands/company.js';
import { addServeCommand } from './commands/serve.js';
import { addTasksCommand } from './commands/tasks.js';
import { version } from './version.js';

// All that the server stores is for its owner's eyes alone.
process.umask(0o077);

const program = new Command('fleet-field')
  .description('Tasks, navigation and proof of delivery for small fleets')
  .version(version);

addServeCommand(program);
addCompanyCommands(program);
addAdminCommands(program);
addTasksCommand(program);
addAddressesCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error.message || error.code}`);
  process.exitCode = 1;
}
