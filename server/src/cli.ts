import { createProgram } from './cli/program';
import { loadEnvironment } from './core/config';
import { runCommand } from './core/run-command';

runCommand(async () => createProgram(loadEnvironment(), console.log).parseAsync());
