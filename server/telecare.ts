#!/usr/bin/env node
import { Command } from 'commander';
import { COMMANDS } from './cli';
import { guardConsole } from './cli/output';
import { SECOND } from './utils/durations';
import { VERSION } from './utils/package';
import { SetupError } from './utils/setup-error';

guardConsole();

const program = new Command('telecare')
  .description('Runs the customer-care server, and feeds it through its admin API.')
  .version(VERSION)
  .showHelpAfterError('Add --help for usage.');
for (const addCommands of COMMANDS) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
  // A start that failed halfway can leave timers behind, and a supervisor restarts only what has exited.
  setTimeout(() => process.exit(), SECOND).unref();
}
