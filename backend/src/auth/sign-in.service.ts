import type { CodeProof, PasskeyProof, SetupInput, SignedIn } from '@contact-center/contract/auth';
import { Injectable } from '@nestjs/common';
import { AuditLog } from '../organization/audit/audit-log.service';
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

export interface Device {
  userAgent?: string;
  address?: string;
}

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
    private readonly audit: AuditLog,
  ) {}

  async needsSetup(): Promise<boolean> {
    return !(await this.organizations.anyExists(this.database.db));
  }

  async setupLink(): Promise<string> {
    const token = await this.tokens.issue('setup', 'first organisation', LINK_LIFE);
    return `${this.settings.publicUrl}/setup?token=${token}`;
  }

  async bySetup(input: SetupInput, device: Device): Promise<SignedIn> {
    const { employee } = await this.database.transaction(async (tx) => {
      await lockName(tx, 'setup');
      if (await this.organizations.anyExists(tx)) {
        throw forbidden('already_set_up', 'This server is already set up; sign in instead');
      }
      if (!(await this.tokens.redeem(tx, 'setup', input.setupToken))) {
        throw forbidden('bad_setup_link', 'Open the set-up link that the server printed');
      }
      return this.organizations.create(tx, input);
    });
    return this.open(employee.id, 'setup', device);
  }

  async byCode(proof: CodeProof, device: Device): Promise<SignedIn> {
    return this.open(await this.codes.prove(proof), 'code', device);
  }

  async byPasskey(proof: PasskeyProof, device: Device): Promise<SignedIn> {
    return this.open(await this.passkeys.prove(proof), 'passkey', device);
  }

  async linkFor(employeeId: string): Promise<string> {
    const token = await this.tokens.issue('link', employeeId, LINK_LIFE);
    return `${this.settings.publicUrl}/sign-in?link=${token}`;
  }

  async byLink(linkToken: string, device: Device): Promise<SignedIn> {
    const employeeId = await this.tokens.redeem(this.database.db, 'link', linkToken);
    if (!employeeId) throw invalid('link_used', 'This link was used already or has expired');
    return this.open(employeeId, 'link', device);
  }

  async open(
    employeeId: string,
    method: string,
    { userAgent, address }: Device,
  ): Promise<SignedIn> {
    const signedIn = await this.sessions.open(this.database.db, employeeId, userAgent);
    await this.audit.record(signedIn.me, { action: 'signed_in', subject: method, address });
    return signedIn;
  }
}
