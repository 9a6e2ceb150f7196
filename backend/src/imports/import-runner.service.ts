import type { ErrorBody } from '@contact-center/contract/api';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Actors } from '../organization/actors.service';
import { Database, lockName, type Tx } from '../platform/database/database';
import { forbidden, Refusal } from '../platform/errors';
import { Job, OnJob, type JobAttempt } from '../platform/jobs/jobs';
import { ImportFiles, type OpenFile } from './import-files.service';
import { importFailures, imports, type ImportRow } from './imports.tables';
import { countOutcomes, type CheckedRow } from './rows';

export const BATCH_ROWS = 1000;
export const RunImport = new Job<{ id: string }>('imports.run', 5);

const BROKEN: ErrorBody = { code: 'internal', message: 'Something went wrong on the server' };

const rowsDone = ({ added, duplicates, failed }: ImportRow) => added + duplicates + failed;

/** A batch commits with its progress, so a run that dies goes on without doubling a row. */
@Injectable()
export class ImportRunner {
  constructor(
    private readonly database: Database,
    private readonly actors: Actors,
    private readonly files: ImportFiles,
  ) {}

  @OnJob(RunImport)
  async run({ id }: { id: string }, { isLast }: JobAttempt): Promise<void> {
    const { db } = this.database;
    const finish = (end: Pick<ImportRow, 'state' | 'stoppedBy'>) =>
      db.update(imports).set(end).where(eq(imports.id, id));
    const [upload] = await db.select().from(imports).where(eq(imports.id, id));
    if (upload?.state !== 'running') return;
    try {
      await this.importRest(upload);
      await finish({ state: 'done', stoppedBy: null });
    } catch (error) {
      if (error instanceof Refusal) {
        return void (await finish({ state: 'stopped', stoppedBy: error.body }));
      }
      if (isLast) await finish({ state: 'stopped', stoppedBy: BROKEN });
      throw error;
    }
  }

  private async importRest(upload: ImportRow): Promise<void> {
    const [actor] = await this.actors.active(this.database.db, upload.orgId, [upload.employeeId]);
    if (!actor) throw forbidden('account_disabled', 'The account that began this was disabled');
    const file = await this.files.open(actor, upload);
    const checkFrom = (start: number) =>
      file.check(file.table.rows.slice(start, start + BATCH_ROWS));

    let start = rowsDone(upload);
    let batch = await checkFrom(start);
    while (batch.length > 0) {
      const [from, rows] = [start, batch];
      start += rows.length;
      // The next batch is checked while the database stores this one.
      [batch] = await Promise.all([
        checkFrom(start),
        this.database.transaction((tx) => this.store(tx, upload, file, from, rows)),
      ]);
    }
  }

  private async store(
    tx: Tx,
    { id, orgId, kind }: ImportRow,
    file: OpenFile,
    start: number,
    batch: CheckedRow<unknown>[],
  ): Promise<void> {
    // Two imports of one file at once would each miss the other's rows as duplicates.
    await lockName(tx, `import ${orgId} ${kind}`);
    const [current] = await tx.select().from(imports).where(eq(imports.id, id));
    if (!current || rowsDone(current) !== start) return;

    await file.findDuplicates(tx, batch);
    const fresh = batch.filter(({ outcome }) => outcome === 'added').map(({ row }) => row);
    if (fresh.length > 0) await file.importer.write(tx, fresh);
    const failures = batch
      .filter(({ outcome }) => outcome === 'failed')
      .map(({ number, problems }) => ({ importId: id, orgId, row: number, problems }));
    if (failures.length > 0) await tx.insert(importFailures).values(failures);

    const { added, duplicates, failed } = countOutcomes(batch);
    await tx
      .update(imports)
      .set({
        added: sql`added + ${added}`,
        duplicates: sql`duplicates + ${duplicates}`,
        failed: sql`failed + ${failed}`,
      })
      .where(eq(imports.id, id));
  }
}
