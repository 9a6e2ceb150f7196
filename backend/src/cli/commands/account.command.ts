import type { Command } from 'commander';

export interface OrganizationFlags {
  name: string;
  code: string;
  adminEmail: string;
  adminName?: string;
  country: string;
  timeZone: string;
}

export interface AccountFlags {
  org: string;
  email: string;
}

const forAccount = (command: Command) =>
  command.requiredOption('--org <code>').requiredOption('--email <email>');

const accounts = () => import('../accounts.js');

export function addAccountCommands(program: Command): void {
  program
    .command('org')
    .description('Manage organisations')
    .command('create')
    .description('Create an organisation with its first admin')
    .requiredOption('--name <name>')
    .requiredOption('--code <code>', 'what its people type to sign in')
    .requiredOption('--admin-email <email>')
    .option('--admin-name <name>')
    .option('--country <code>', 'two letters', 'US')
    .option('--time-zone <zone>', 'such as Europe/Berlin', 'UTC')
    .action(async (flags: OrganizationFlags) => (await accounts()).createOrganization(flags));

  forAccount(program.command('token'))
    .description("Print a bearer token for an employee's account")
    .option('--link', 'print a one-time sign-in link instead')
    .action(async (flags: AccountFlags) => (await accounts()).printToken(flags));

  const verification = program.command('verification').description("Review admins' verifications");
  verification.command('list').action(async () => (await accounts()).listVerifications());
  forAccount(verification.command('approve')).action(async (flags: AccountFlags) =>
    (await accounts()).reviewVerification(flags, true),
  );
  forAccount(verification.command('reject'))
    .requiredOption('--reason <text>')
    .action(async (flags: AccountFlags) => (await accounts()).reviewVerification(flags, false));
}
