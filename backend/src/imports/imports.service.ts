import type {
  ImportField,
  ImportOptions,
  ImportPreview,
  ImportProgress,
  ImportUpload,
} from '@contact-center/contract/imports';
import { excerpt } from '@contact-center/contract/text';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { and, eq, lt } from 'drizzle-orm';
import type { Request } from 'express';
import type { Actor } from '../platform/access/policy';
import { Clock, DAY, HOUR } from '../platform/clock';
import { newId } from '../platform/database/columns';
import { Database } from '../platform/database/database';
import { found, invalid } from '../platform/errors';
import { Files } from '../platform/files/files.service';
import { Jobs } from '../platform/jobs/jobs';
import { Every } from '../platform/jobs/timers';
import type { Column } from './columns';
import { csvDownload } from './csv-export';
import { ImportFiles } from './import-files.service';
import { BATCH_ROWS, RunImport } from './import-runner.service';
import { ImportRegistry } from './importer';
import { importFailures, imports, type ImportRow } from './imports.tables';
import { countOutcomes } from './rows';
import { unguardText } from './spreadsheet-text';
import type { TableRow } from './table';

const SHOWN_ROWS = 5;
const SHOWN_PROBLEMS = 50;
const KEPT_FOR = DAY;

const toField = ({ key, label, aliases, required = false }: Column): ImportField => ({
  key,
  labels: { en: label, zh: aliases?.find((alias) => /\p{Script=Han}/u.test(alias)) ?? label },
  required,
});

@Injectable()
export class ImportsService {
  constructor(
    private readonly database: Database,
    private readonly registry: ImportRegistry,
    private readonly importFiles: ImportFiles,
    private readonly files: Files,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async upload(actor: Actor, request: Request, { kind, fileName = 'import.csv' }: ImportUpload) {
    await this.registry.open(actor, kind);
    const { orgId, id: employeeId } = actor;
    const file = await this.files.upload(request, { orgId, uploader: 'import', name: fileName });
    const upload = { id: newId(), kind, fileId: file.id, fileName: file.name, options: {} };
    const preview = await this.previewOf(actor, upload).catch(async (error: unknown) => {
      await this.files.discard(this.database.db, [file.id]);
      throw error;
    });
    await this.database.db
      .insert(imports)
      .values({ ...upload, orgId, employeeId, createdAt: this.clock.now() });
    return preview;
  }

  async preview(actor: Actor, id: string, options: ImportOptions): Promise<ImportPreview> {
    return this.previewOf(actor, { ...(await this.find(actor, id)), options });
  }

  /** Starting again changes nothing. */
  async start(actor: Actor, id: string, options: ImportOptions): Promise<ImportProgress> {
    const upload = await this.find(actor, id);
    if (upload.state !== 'draft') return this.progress(actor, id);
    const { plan, table } = await this.importFiles.open(actor, { ...upload, options });
    const [question] = plan.questions;
    if (question) throw invalid(question.code, question.message, question.params);
    await this.database.transaction(async (tx) => {
      const [started] = await tx
        .update(imports)
        .set({ state: 'running', options: plan.options, totalRows: table.rows.length })
        .where(and(eq(imports.id, id), eq(imports.state, 'draft')))
        .returning();
      if (started) await this.jobs.enqueue(tx, RunImport, { id });
    });
    return this.progress(actor, id);
  }

  async progress(actor: Actor, id: string): Promise<ImportProgress> {
    const { kind, state, stoppedBy, totalRows, added, duplicates, failed } = await this.find(
      actor,
      id,
    );
    const failures = await this.failures(id).limit(SHOWN_PROBLEMS);
    const problems = failures.flatMap((failure) => failure.problems);
    return { id, kind, state, stoppedBy, totalRows, added, duplicates, failed, problems };
  }

  /** The failed rows as they came, each with its problem, to mend and import again. */
  async failedRows(actor: Actor, id: string): Promise<StreamableFile> {
    const { table } = await this.importFiles.open(actor, await this.find(actor, id));
    const problemsOf = new Map(
      (await this.failures(id)).map(({ row, problems }) => [row, problems]),
    );
    const describe = ({ number }: TableRow) =>
      problemsOf
        .get(number)
        ?.map(({ column, message }) =>
          [`Row ${number}`, column, message].filter(Boolean).join(': '),
        )
        .join('\n');
    const columns = table.headings.map((label, position) => ({
      label,
      value: ({ cells }: TableRow) => unguardText(cells[position] ?? ''),
    }));
    const rest = ({ cells }: TableRow) => cells.slice(columns.length).join(',');
    const failed = table.rows.filter(({ number }) => problemsOf.has(number));
    function* batches() {
      while (failed.length > 0) yield failed.splice(0, BATCH_ROWS);
    }
    return csvDownload(
      'failed-rows.csv',
      [
        ...columns,
        ...(failed.some(rest) ? [{ label: 'Extra cells', value: rest }] : []),
        { label: 'Import problem', value: describe },
      ],
      batches(),
    );
  }

  /** Uploads hold personal data, so they do not stay. */
  @Every(HOUR)
  async dropOld(): Promise<void> {
    await this.database.transaction(async (tx) => {
      const old = await tx
        .delete(imports)
        .where(lt(imports.createdAt, this.clock.ago(KEPT_FOR)))
        .returning();
      await this.files.discard(
        tx,
        old.map(({ fileId }) => fileId),
      );
    });
  }

  private async previewOf(
    actor: Actor,
    upload: Pick<ImportRow, 'id' | 'kind' | 'fileId' | 'fileName' | 'options'>,
  ): Promise<ImportPreview> {
    const { importer, table, plan, check, findDuplicates } = await this.importFiles.open(
      actor,
      upload,
    );
    const tried = await check(table.rows.slice(0, BATCH_ROWS));
    await findDuplicates(this.database.db, tried);
    return {
      ...plan,
      id: upload.id,
      fileName: upload.fileName,
      headings: table.headings.map((heading) => excerpt(heading, 80)),
      fields: importer.columns.map(toField),
      totalRows: table.rows.length,
      trial: countOutcomes(tried),
      rows: tried.slice(0, SHOWN_ROWS).map(({ number, outcome, cells }) => ({
        row: number,
        outcome,
        values: Object.fromEntries(
          Object.entries(cells).map(([key, value]) => [key, excerpt([value].flat().join(', '))]),
        ),
      })),
      problems: tried.flatMap(({ problems }) => problems).slice(0, SHOWN_PROBLEMS),
    };
  }

  private failures(id: string) {
    return this.database.db
      .select()
      .from(importFailures)
      .where(eq(importFailures.importId, id))
      .orderBy(importFailures.row);
  }

  private async find(actor: Actor, id: string): Promise<ImportRow> {
    const [upload] = await this.database.db
      .select()
      .from(imports)
      .where(and(eq(imports.id, id), eq(imports.employeeId, actor.id)));
    return found(upload, 'Import');
  }
}
