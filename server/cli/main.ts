#!/usr/bin/env node
import { Command } from 'commander';
import { withoutParameters } from '../db/errors';
import { VERSION } from '../core/packageFiles';
import { StartupError } from '../core/startupError';
import { localCommand } from './localCommand';
import { moderateCommand } from './moderateCommand';
import { serveCommand } from './serveCommand';

const program = new Command('quick-poll')
  .description("Quick Poll's server and browser app.")
  .version(VERSION)
  .addCommand(localCommand())
  .addCommand(serveCommand())
  .addCommand(moderateCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : withoutParameters(error).stack);
  process.exit(1);
}
