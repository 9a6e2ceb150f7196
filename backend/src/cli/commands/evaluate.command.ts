import type { Command } from 'commander';

export function addEvaluateCommands(program: Command): void {
  program.command('bot').description('Measure the bot');
  program.command('suggestions').description('Measure the suggested replies');
}
