#!/usr/bin/env node
import { Command } from 'commander';
import { UserError } from '../errors.ts';

// Each command loads its own code, so that none waits for the others' libraries.
const authoring = () => import('./cases.ts');

const program = new Command('bedside')
  .description('A clinical reasoning simulator with AI patients.')
  .showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve.ts')).serve());

const cases = program.command('cases').description('check, try and publish case files');
cases
  .command('check')
  .description('report every problem as file:line: cause')
  .argument('[paths...]', 'files or folders; the bundled cases if none')
  .action(async (paths: string[]) => (await authoring()).check(paths));
cases
  .command('import')
  .description('check cases, then publish all of them or none')
  .argument('<paths...>', 'files or folders')
  .action(async (paths: string[]) => (await authoring()).publish(paths));
cases
  .command('withdraw')
  .description('take a case out of the library; attempts at it still open')
  .argument('<id>', "the case's id")
  .action(async (id: string) => (await authoring()).withdraw(id));
cases
  .command('try')
  .description('talk to a draft, and see which topics each question touches')
  .argument('<file>', 'a case file')
  .action(async (file: string) => (await import('./try.ts')).tryCase(file));

program
  .command('topics')
  .description('read questions as JSON lines and write the topics of each')
  .action(async () => (await import('./topics.ts')).printTopics());

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', () => process.exit());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof UserError ? error.message : error);
  process.exit(1);
}
