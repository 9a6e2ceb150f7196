import type { VerificationStatus } from '@contact-center/contract/organization';
import type {
  PendingVerification,
  Verification,
  VerificationRequest,
  VerificationVerdict,
} from '@contact-center/contract/verification';
import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import type { Actor } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { Database, type Db, type Tx } from '../../platform/database/database';
import { conflict, found, invalidField } from '../../platform/errors';
import { Secrets } from '../../platform/secrets';
import { employees, organizations } from '../organization.tables';
import { verifications } from './verification.tables';

/** Admins review their employees. The server's operator reviews admins, who stand for the organisation. */
export type Reviewer = Actor | 'operator';

@Injectable()
export class Verifications {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async own(actor: Actor): Promise<Verification> {
    const [row] = await this.database.db
      .select()
      .from(verifications)
      .where(eq(verifications.employeeId, actor.id));
    if (!row) return { status: 'unverified', realName: null, idNumber: null, reason: null };
    const { status, realName, reason } = row;
    return {
      status,
      realName,
      reason,
      idNumber: `••••${this.secrets.open(row.sealedIdNumber).slice(-3)}`,
    };
  }

  async submit(actor: Actor, { realName, idNumber }: VerificationRequest): Promise<Verification> {
    await this.database.transaction(async (tx) => {
      const sealedIdNumber = this.secrets.seal(idNumber);
      const set = {
        status: 'pending',
        realName,
        sealedIdNumber,
        reason: null,
        submittedAt: this.clock.now(),
      } as const;
      const [submitted] = await tx
        .insert(verifications)
        .values({ employeeId: actor.id, orgId: actor.orgId, ...set })
        .onConflictDoUpdate({
          target: verifications.employeeId,
          set,
          setWhere: eq(verifications.status, 'rejected'),
        })
        .returning();
      if (!submitted)
        throw conflict('already_submitted', 'Your details have been submitted already');
      if (actor.role === 'admin') await setOrganizationStatus(tx, actor.orgId, 'pending');
    });
    return this.own(actor);
  }

  async pending(
    db: Db,
    reviewer: Reviewer,
  ): Promise<(PendingVerification & { companyCode: string })[]> {
    const theirs =
      reviewer === 'operator'
        ? eq(employees.role, 'admin')
        : and(eq(employees.orgId, reviewer.orgId), ne(employees.role, 'admin'));
    const rows = await db
      .select()
      .from(verifications)
      .innerJoin(employees, eq(employees.id, verifications.employeeId))
      .innerJoin(organizations, eq(organizations.id, verifications.orgId))
      .where(and(eq(verifications.status, 'pending'), theirs))
      .orderBy(verifications.submittedAt);
    return rows.map(
      ({ verifications: row, employees: { name, email }, organizations: { code } }) => ({
        ...{ employeeId: row.employeeId, companyCode: code, name, email, realName: row.realName },
        idNumber: this.secrets.open(row.sealedIdNumber),
        submittedAt: row.submittedAt.toISOString(),
      }),
    );
  }

  review(
    reviewer: Reviewer,
    employeeId: string,
    { approved, reason }: VerificationVerdict,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      found(
        (await this.pending(tx, reviewer)).find((one) => one.employeeId === employeeId),
        'Pending verification',
      );
      if (!approved && !reason) throw invalidField('reason', 'required', 'Give a reason');
      const status = approved ? 'verified' : 'rejected';
      const [row] = await tx
        .update(verifications)
        .set({ status, reason: approved ? null : reason })
        .where(and(eq(verifications.employeeId, employeeId), eq(verifications.status, 'pending')))
        .returning();
      if (!row) throw conflict('already_reviewed', 'Someone else has just reviewed this');
      if (reviewer === 'operator') await setOrganizationStatus(tx, row.orgId, status);
    });
  }
}

/** Once verified, an organisation stays so when a second admin applies. */
async function setOrganizationStatus(
  tx: Tx,
  orgId: string,
  verificationStatus: VerificationStatus,
): Promise<void> {
  await tx
    .update(organizations)
    .set({ verificationStatus })
    .where(and(eq(organizations.id, orgId), ne(organizations.verificationStatus, 'verified')));
}
