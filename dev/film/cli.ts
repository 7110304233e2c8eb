import type {FilmCommand} from './arguments';
import {catalogCommand, sheetCommand} from './catalogCommands';
import {
  exportCommand,
  framesCommand,
  newCommand,
  repackCommand,
} from './filmCommands';

const COMMANDS = new Map<string, FilmCommand>([
  ['new', newCommand],
  ['frames', framesCommand],
  ['export', exportCommand],
  ['repack', repackCommand],
  ['catalog', catalogCommand],
  ['sheet', sheetCommand],
]);

async function main([commandName, ...args]: string[]): Promise<void> {
  const usage = [...COMMANDS.values()]
    .map(command => `film ${command.usage}`)
    .join('\n');
  const command = COMMANDS.get(commandName);
  if (commandName === 'help' || commandName === '--help') {
    console.log(usage);
  } else if (command) {
    await command.run(args);
  } else {
    throw new Error(`Usage:\n${usage}`);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
