import type { Command } from 'commander';

export function addChannelCommands(program: Command): void {
  program.command('channel').description("Inspect what channels' adapters read");
}
