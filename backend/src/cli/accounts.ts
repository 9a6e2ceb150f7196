import { AccountName } from '@contact-center/contract/auth';
import { NewOrganization } from '@contact-center/contract/organization';
import { EmailCodes } from '../auth/email-codes.service';
import { Sessions } from '../auth/sessions.service';
import { SignIn } from '../auth/sign-in.service';
import { toOrganization } from '../organization/organization.views';
import { OrganizationsService } from '../organization/organizations.service';
import { Database } from '../platform/database/database';
import { OperatorError } from '../platform/errors';
import { checkInput } from '../platform/http/input.pipe';
import type { OrganizationFlags } from './commands/account.command';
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

export function printToken(companyCode: string, email: string, asLink = false): Promise<void> {
  const name = checkInput(AccountName, { companyCode, email });
  return withApp(async (app) => {
    const account = await app.get(EmailCodes).findAccount(name);
    if (!account) throw new OperatorError(`${companyCode} has no employee ${email}`);
    const { id } = account.employee;
    if (asLink) return console.log(await app.get(SignIn).linkFor(id));
    const { token } = await app.get(Sessions).open(app.get(Database).db, id, 'Command line');
    console.log(token);
  });
}
