import type {
  NewPasskey,
  Passkey,
  PasskeyChallenge,
  PasskeyProof,
} from '@contact-center/contract/auth';
import { Injectable } from '@nestjs/common';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../platform/access/policy';
import { Clock, MINUTE } from '../platform/clock';
import { Settings } from '../platform/config/settings';
import { Database } from '../platform/database/database';
import { found, invalid } from '../platform/errors';
import { passkeys } from './auth.tables';
import { OneTimeTokens } from './one-time-tokens.service';
import { PhoneAppSettings } from './phone-app.settings';
import { Sessions } from './sessions.service';

/** Loaded on demand: it costs start-up time and memory. */
const loadWebauthn = () => import('@simplewebauthn/server');

const CHALLENGE_LIFE = 5 * MINUTE;
const SIGNING_IN = 'passkey sign-in';
const adding = (actor: Actor) => `passkey for ${actor.id}`;
const notAccepted = () =>
  invalid('passkey_refused', 'The passkey was not accepted; use an e-mail code');

const toPasskey = ({ id, name, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey => ({
  id,
  name,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

@Injectable()
export class Passkeys {
  constructor(
    private readonly database: Database,
    private readonly sessions: Sessions,
    private readonly tokens: OneTimeTokens,
    private readonly settings: Settings,
    private readonly phoneApp: PhoneAppSettings,
    private readonly clock: Clock,
  ) {}

  async list(actor: Actor): Promise<Passkey[]> {
    return (await this.rowsOf(actor)).map(toPasskey);
  }

  async challengeToAdd(actor: Actor): Promise<PasskeyChallenge> {
    const { email, organization } = await this.sessions.me(actor);
    const webauthn = await loadWebauthn();
    const options = await webauthn.generateRegistrationOptions({
      rpID: this.site.hostname,
      rpName: organization.name,
      userID: new TextEncoder().encode(actor.id),
      userName: `${email} (${organization.code})`,
      userDisplayName: actor.name,
      excludeCredentials: (await this.rowsOf(actor)).map((row) => ({ id: row.credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return this.remember(adding(actor), options);
  }

  async add(actor: Actor, { name, challengeId, credential }: NewPasskey): Promise<Passkey> {
    const webauthn = await loadWebauthn();
    const verdict = await webauthn
      .verifyRegistrationResponse({
        ...(await this.expected(adding(actor), challengeId)),
        response: credential as RegistrationResponseJSON,
      })
      .catch(() => undefined);
    if (!verdict?.verified) throw notAccepted();
    const { id, publicKey, counter } = verdict.registrationInfo.credential;
    const [row] = await this.database.db
      .insert(passkeys)
      .values({
        orgId: actor.orgId,
        employeeId: actor.id,
        name,
        credentialId: id,
        publicKey: Buffer.from(publicKey).toString('base64'),
        counter,
        createdAt: this.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw notAccepted();
    return toPasskey(row);
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const own = and(eq(passkeys.id, id), eq(passkeys.employeeId, actor.id));
    found((await this.database.db.delete(passkeys).where(own).returning())[0], 'Passkey');
  }

  /** Names no credentials, so that it tells nothing of who has an account. */
  async challengeToSignIn(): Promise<PasskeyChallenge> {
    const webauthn = await loadWebauthn();
    const options = await webauthn.generateAuthenticationOptions({
      rpID: this.site.hostname,
      userVerification: 'required',
    });
    return this.remember(SIGNING_IN, options);
  }

  /** The employee whom the passkey proves. */
  async prove({ challengeId, credential }: PasskeyProof): Promise<string> {
    const { db } = this.database;
    const response = credential as AuthenticationResponseJSON;
    const expected = await this.expected(SIGNING_IN, challengeId);
    if (typeof response.id !== 'string') throw notAccepted();
    const [row] = await db.select().from(passkeys).where(eq(passkeys.credentialId, response.id));
    if (!row) throw notAccepted();
    const publicKey = new Uint8Array(Buffer.from(row.publicKey, 'base64'));
    const webauthn = await loadWebauthn();
    const verdict = await webauthn
      .verifyAuthenticationResponse({
        ...expected,
        response,
        credential: { id: row.credentialId, publicKey, counter: row.counter },
      })
      .catch(() => undefined);
    if (!verdict?.verified) throw notAccepted();
    await db
      .update(passkeys)
      .set({ counter: verdict.authenticationInfo.newCounter, lastUsedAt: this.clock.now() })
      .where(eq(passkeys.id, row.id));
    return row.employeeId;
  }

  private get site(): URL {
    return new URL(this.settings.publicUrl);
  }

  private rowsOf(actor: Actor) {
    return this.database.db
      .select()
      .from(passkeys)
      .where(eq(passkeys.employeeId, actor.id))
      .orderBy(passkeys.createdAt);
  }

  private async remember(purpose: string, options: { challenge: string }) {
    return {
      options,
      challengeId: await this.tokens.issue(purpose, options.challenge, CHALLENGE_LIFE),
    };
  }

  private async expected(purpose: string, challengeId: string) {
    const expectedChallenge = await this.tokens.redeem(this.database.db, purpose, challengeId);
    if (!expectedChallenge) throw notAccepted();
    return {
      expectedChallenge,
      expectedRPID: this.site.hostname,
      expectedOrigin: [this.site.origin, ...this.phoneApp.androidOrigins],
    };
  }
}
