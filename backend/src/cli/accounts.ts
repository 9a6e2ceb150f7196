import { AccountName } from '@contact-center/contract/auth';
import { NewOrganization } from '@contact-center/contract/organization';
import type { INestApplicationContext } from '@nestjs/common';
import { EmailCodes } from '../auth/email-codes.service';
import { SignIn } from '../auth/sign-in.service';
import { toOrganization } from '../organization/organization.views';
import { OrganizationsService } from '../organization/organizations.service';
import { Verifications } from '../organization/verification/verification.service';
import { Database } from '../platform/database/database';
import { OperatorError } from '../platform/errors';
import { checkInput } from '../platform/http/input.pipe';
import type { AccountFlags, OrganizationFlags } from './commands/account.command';
import { withApp } from './with-app';

export function createOrganization(flags: OrganizationFlags): Promise<void> {
  const adminName = flags.adminName ?? (flags.adminEmail.split('@')[0] || 'Admin');
  const input = checkInput(NewOrganization, { ...flags, adminName });
  return withApp(async (app) => {
    const { organization } = await app
      .get(Database)
      .transaction((tx) => app.get(OrganizationsService).create(tx, input));
    console.log(JSON.stringify(toOrganization(organization)));
  });
}

async function employeeId(
  app: INestApplicationContext,
  { org, email }: AccountFlags,
): Promise<string> {
  const account = await app
    .get(EmailCodes)
    .findAccount(checkInput(AccountName, { companyCode: org, email }));
  if (!account) throw new OperatorError(`${org} has no employee ${email}`);
  return account.employee.id;
}

export function printToken(flags: AccountFlags & { link?: boolean }): Promise<void> {
  return withApp(async (app) => {
    const id = await employeeId(app, flags);
    const signIn = app.get(SignIn);
    if (flags.link) return console.log(await signIn.linkFor(id));
    console.log((await signIn.open(id, 'command line', { userAgent: 'Command line' })).token);
  });
}

export function listVerifications(): Promise<void> {
  return withApp(async (app) => {
    for (const pending of await app.get(Verifications).pending(app.get(Database).db, 'operator')) {
      console.log(JSON.stringify(pending));
    }
  });
}

export function reviewVerification(
  flags: AccountFlags & { reason?: string },
  approved: boolean,
): Promise<void> {
  return withApp(async (app) =>
    app
      .get(Verifications)
      .review('operator', await employeeId(app, flags), { approved, reason: flags.reason }),
  );
}
