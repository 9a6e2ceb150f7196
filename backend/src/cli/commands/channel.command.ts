import type { Command } from 'commander';

export function addChannelCommands(program: Command): void {
  program
    .command('channel')
    .description("Inspect what channels' adapters read")
    .command('parse')
    .description('Print, as JSON, the events in a saved webhook body or e-mail')
    .requiredOption('--type <type>', 'such as whatsapp or email')
    .argument('<file>')
    .action(async (file: string, { type }: { type: string }) =>
      (await import('../parse-saved-body.js')).printEvents(type, file),
    );
}
