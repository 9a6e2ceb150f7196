import { Command } from 'commander';
import 'reflect-metadata';
import { describeError, OperatorError, Refusal } from '../platform/errors';
import { addAccountCommands } from './commands/account.command';
import { addBackupCommands } from './commands/backup.command';
import { addChannelCommands } from './commands/channel.command';
import { addEvaluateCommands } from './commands/evaluate.command';
import { addStartCommand } from './commands/start.command';
import { addTelephonyCommand } from './commands/telephony.command';

// Each command imports what it needs when it runs, so that one that needs no server loads none.
const program = new Command('contact-center').description('Self-hosted customer contact platform');
addStartCommand(program);
addAccountCommands(program);
addBackupCommands(program);
addEvaluateCommands(program);
addChannelCommands(program);
addTelephonyCommand(program);

program.parseAsync().catch((error: unknown) => {
  const isExpected = error instanceof OperatorError || error instanceof Refusal;
  console.error(isExpected ? error.message : describeError(error));
  process.exit(1);
});
