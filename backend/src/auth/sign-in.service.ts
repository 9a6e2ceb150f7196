import type { CodeProof, PasskeyProof, SetupInput, SignedIn } from '@contact-center/contract/auth';
import { Injectable } from '@nestjs/common';
import { OrganizationsService } from '../organization/organizations.service';
import { DAY } from '../platform/clock';
import { Settings } from '../platform/config/settings';
import { Database, lockName } from '../platform/database/database';
import { forbidden, invalid } from '../platform/errors';
import { EmailCodes } from './email-codes.service';
import { OneTimeTokens } from './one-time-tokens.service';
import { Passkeys } from './passkeys.service';
import { Sessions } from './sessions.service';

const LINK_LIFE = 7 * DAY;

/** The ways to a session: first set-up, an e-mail code, a passkey, or a printed link. */
@Injectable()
export class SignIn {
  constructor(
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly sessions: Sessions,
    private readonly codes: EmailCodes,
    private readonly passkeys: Passkeys,
    private readonly tokens: OneTimeTokens,
    private readonly settings: Settings,
  ) {}

  async needsSetup(): Promise<boolean> {
    return !(await this.organizations.anyExists(this.database.db));
  }

  async setupLink(): Promise<string> {
    const token = await this.tokens.issue('setup', 'first organisation', LINK_LIFE);
    return `${this.settings.publicUrl}/setup?token=${token}`;
  }

  bySetup(input: SetupInput, userAgent?: string): Promise<SignedIn> {
    return this.database.transaction(async (tx) => {
      await lockName(tx, 'setup');
      if (await this.organizations.anyExists(tx)) {
        throw forbidden('already_set_up', 'This server is already set up; sign in instead');
      }
      if (!(await this.tokens.redeem(tx, 'setup', input.setupToken))) {
        throw forbidden('bad_setup_link', 'Open the set-up link that the server printed');
      }
      const { employee } = await this.organizations.create(tx, input);
      return this.sessions.open(tx, employee.id, userAgent);
    });
  }

  async byCode(proof: CodeProof, userAgent?: string): Promise<SignedIn> {
    return this.sessions.open(this.database.db, await this.codes.prove(proof), userAgent);
  }

  async byPasskey(proof: PasskeyProof, userAgent?: string): Promise<SignedIn> {
    return this.sessions.open(this.database.db, await this.passkeys.prove(proof), userAgent);
  }

  async linkFor(employeeId: string): Promise<string> {
    const token = await this.tokens.issue('link', employeeId, LINK_LIFE);
    return `${this.settings.publicUrl}/sign-in?link=${token}`;
  }

  async byLink(linkToken: string, userAgent?: string): Promise<SignedIn> {
    const employeeId = await this.tokens.redeem(this.database.db, 'link', linkToken);
    if (!employeeId) throw invalid('link_used', 'This link was used already or has expired');
    return this.sessions.open(this.database.db, employeeId, userAgent);
  }
}
