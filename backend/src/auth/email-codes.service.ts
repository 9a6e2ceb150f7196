import type { AccountName, CodeProof } from '@contact-center/contract/auth';
import { Injectable, Logger } from '@nestjs/common';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { Actors, type Account } from '../organization/actors.service';
import { employees, organizations } from '../organization/organization.tables';
import { Clock, DAY, HOUR, MINUTE } from '../platform/clock';
import { Database, lockName } from '../platform/database/database';
import { invalidField, rootCause, tooMany } from '../platform/errors';
import { Every } from '../platform/jobs/timers';
import { Mailer } from '../platform/mail/mailer';
import { Secrets } from '../platform/secrets';
import { emailCodes } from './auth.tables';

const CODE_LIFE = 10 * MINUTE;
const ATTEMPTS = 5;
const CODES_AN_HOUR = 10;
const CODES_A_DAY = 30;

@Injectable()
export class EmailCodes {
  private readonly logger = new Logger(EmailCodes.name);

  constructor(
    private readonly database: Database,
    private readonly actors: Actors,
    private readonly mailer: Mailer,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** Answers alike, and as quickly, whether or not the account exists. */
  async send(name: AccountName): Promise<void> {
    const accountKey = this.keyOf(name);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await this.database.transaction(async (tx) => {
      await lockName(tx, accountKey);
      const countSince = (time: Date) =>
        tx.$count(
          emailCodes,
          and(eq(emailCodes.accountKey, accountKey), gt(emailCodes.createdAt, time)),
        );
      if (
        (await countSince(this.clock.ago(HOUR))) >= CODES_AN_HOUR ||
        (await countSince(this.clock.ago(DAY))) >= CODES_A_DAY
      ) {
        throw tooMany('too_many_codes', 'Too many codes were asked for; try again later');
      }
      await tx.insert(emailCodes).values({
        accountKey,
        codeHash: this.secrets.sign(accountKey, code),
        attemptsLeft: ATTEMPTS,
        createdAt: this.clock.now(),
      });
    });
    const account = await this.findAccount(name);
    if (!account) return;
    this.mailer
      .send({
        to: name.email,
        subject: `Your sign-in code is ${code}`,
        text: `Enter it within 10 minutes to sign in to ${account.organization.name}.`,
      })
      .catch((error) => this.logger.error(`Cannot mail a code: ${rootCause(error).message}`));
  }

  /** Spends an attempt of the latest code, and gives the employee whom it proves. */
  async prove(proof: CodeProof): Promise<string> {
    const { db } = this.database;
    const accountKey = this.keyOf(proof);
    const latest = db
      .select({ id: emailCodes.id })
      .from(emailCodes)
      .where(eq(emailCodes.accountKey, accountKey))
      .orderBy(desc(emailCodes.createdAt), desc(emailCodes.id))
      .limit(1);
    const isRight = sql<boolean>`code_hash = ${this.secrets.sign(accountKey, proof.code)}`;
    const [attempt] = await db
      .update(emailCodes)
      .set({ attemptsLeft: sql`case when ${isRight} then 0 else attempts_left - 1 end` })
      .where(
        and(
          eq(emailCodes.id, latest),
          gt(emailCodes.attemptsLeft, 0),
          gt(emailCodes.createdAt, this.clock.ago(CODE_LIFE)),
        ),
      )
      .returning({ isRight });
    if (!attempt)
      throw invalidField('code', 'code_expired', 'This code has expired; ask for a new one');
    const account = attempt.isRight && (await this.findAccount(proof));
    if (!account) throw invalidField('code', 'wrong_code', 'That is not the code we sent');
    return account.employee.id;
  }

  async findAccount({ companyCode, email }: AccountName): Promise<Account | undefined> {
    const named = and(eq(organizations.code, companyCode), eq(employees.email, email));
    return (await this.actors.accounts(this.database.db, named))[0];
  }

  @Every(HOUR)
  async sweep(): Promise<void> {
    await this.database.db.delete(emailCodes).where(lt(emailCodes.createdAt, this.clock.ago(DAY)));
  }

  private keyOf({ companyCode, email }: AccountName): string {
    return this.secrets.sign('account', `${companyCode} ${email}`);
  }
}
