import { listMissingExecutables, runWithEmulators } from './emulatorProcesses';

const commandArguments = process.argv.slice(2);
if (commandArguments.length === 0)
  throw new Error('Usage: npm run with-emulators -- <command> [arguments]');

const missingExecutables = listMissingExecutables();
if (missingExecutables.length > 0)
  throw new Error(
    `The Firebase emulators need these executables on PATH: ${missingExecutables.join(', ')}`,
  );

function quoteArgument(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

void runWithEmulators(commandArguments.map(quoteArgument).join(' '));
