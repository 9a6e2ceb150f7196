import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { OrganizationsService } from '../organization/organizations.service';
import type { Actor } from '../platform/access/policy';
import { Database, type Db } from '../platform/database/database';
import { Files } from '../platform/files/files.service';
import { ImportRegistry } from './importer';
import type { ImportRow } from './imports.tables';
import { planReading } from './reading-plan';
import { markDuplicates, rowChecker, type CheckedRow } from './rows';
import { readTable, type TableRow } from './table';

const ROWS_BETWEEN_PAUSES = 100;

/** Opens an upload with its importer; the preview and the run both read it this way. */
@Injectable()
export class ImportFiles {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly registry: ImportRegistry,
    private readonly organizations: OrganizationsService,
  ) {}

  async open(actor: Actor, upload: Pick<ImportRow, 'kind' | 'fileId' | 'options'>) {
    const importer = await this.registry.open(actor, upload.kind);
    const { timeZone } = await this.organizations.get(this.database.db, actor.orgId);
    const bytes = await buffer(await this.files.read(upload.fileId));
    const table = await readTable(bytes, importer.columns, upload.options.encoding);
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
}

export type OpenFile = Awaited<ReturnType<ImportFiles['open']>>;
