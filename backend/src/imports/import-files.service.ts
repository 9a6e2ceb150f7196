import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { OrganizationsService } from '../organization/organizations.service';
import type { Actor } from '../platform/access/policy';
import { Database, type Db } from '../platform/database/database';
import { Files } from '../platform/files/files.service';
import type { Column } from './columns';
import { ImportRegistry } from './importer';
import type { ImportRow } from './imports.tables';
import { planReading } from './reading-plan';
import { markDuplicates, rowChecker, type CheckedRow } from './rows';
import { readTable, type Table, type TableRow } from './table';

/** Few, so that the batch being stored gets its turn as soon as the database answers. */
const ROWS_BETWEEN_PAUSES = 10;
const KEPT_MS = 20_000;

type Upload = Pick<ImportRow, 'kind' | 'fileId' | 'options'>;

/** Opens an upload with its importer; the preview and the run both read it this way. */
@Injectable()
export class ImportFiles {
  /** The preview, the start and the run follow each other, so the latest table is kept briefly. */
  private readonly latest = new LRUCache<string, Table>({
    max: 1,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });

  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly registry: ImportRegistry,
    private readonly organizations: OrganizationsService,
  ) {}

  async open(actor: Actor, upload: Upload) {
    const importer = await this.registry.open(actor, upload.kind);
    const { timeZone } = await this.organizations.get(this.database.db, actor.orgId);
    const table = await this.tableOf(upload, importer.columns);
    const plan = planReading(table, importer.columns, upload.options);
    const checkRow = rowChecker(importer, table.headings, plan.options, timeZone);

    const check = async (rows: TableRow[]) => {
      const checked = [];
      for (const row of rows) {
        if (checked.push(checkRow(row)) % ROWS_BETWEEN_PAUSES === 0) await letOthersRun();
      }
      return checked;
    };

    const findDuplicates = async (db: Db, checked: CheckedRow<unknown>[]) => {
      const valid = checked.filter(({ keys }) => keys.length > 0).map(({ row }) => row);
      const stored = valid.length > 0 ? await importer.storedKeys?.(db, valid) : undefined;
      markDuplicates(checked, stored ?? []);
    };

    return { importer, table, plan, check, findDuplicates };
  }

  private async tableOf({ fileId, options }: Upload, columns: readonly Column[]): Promise<Table> {
    const key = JSON.stringify([fileId, options.encoding, columns]);
    const kept = this.latest.get(key);
    if (kept) return kept;
    const bytes = await buffer(await this.files.read(fileId));
    const table = await readTable(bytes, columns, options.encoding);
    this.latest.set(key, table);
    return table;
  }
}

export type OpenFile = Awaited<ReturnType<ImportFiles['open']>>;
