import type { Command } from 'commander';

export interface OrganizationFlags {
  name: string;
  code: string;
  adminEmail: string;
  adminName?: string;
  country: string;
  timeZone: string;
}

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

  program
    .command('token')
    .description("Print a bearer token for an employee's account")
    .requiredOption('--org <code>')
    .requiredOption('--email <email>')
    .option('--link', 'print a one-time sign-in link instead')
    .action(async ({ org, email, link }: { org: string; email: string; link?: boolean }) =>
      (await accounts()).printToken(org, email, link),
    );
}
