import type { ImportKind } from '@contact-center/contract/imports';
import { hasRole, type Role } from '@contact-center/contract/organization';
import type { Validated } from '@contact-center/contract/validate';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../platform/access/policy';
import type { Db, Tx } from '../platform/database/database';
import { forbidden, found } from '../platform/errors';
import type { Cells, Column } from './columns';

/** The part of an importer that needs no database. */
export interface RowRules<Row> {
  columns: readonly Column[];
  /** Usually `validateInput(SomeDto, cells)`. Name problems by column key. */
  check(cells: Cells): Validated<Row>;
  /** A row that shares a key with an earlier row or a stored record is skipped as a duplicate. */
  keysOf?(row: Row): string[];
}

export interface OpenImporter<Row> extends RowRules<Row> {
  /** The keys, as `keysOf` spells them, of stored records that these rows may repeat. */
  storedKeys?(db: Db, rows: Row[]): Promise<Iterable<string>>;
  /** Stores up to 1,000 new rows. A Refusal stops the import, and is shown as the reason. */
  write(tx: Tx, rows: Row[]): Promise<unknown>;
}

export interface Importer<Row> {
  kind: ImportKind;
  role: Role;
  /** Called for each preview and run; load here whatever `check` needs. */
  open(actor: Actor): OpenImporter<Row> | Promise<OpenImporter<Row>>;
}

/** A feature registers its importer from `onModuleInit`. */
@Injectable()
export class ImportRegistry {
  private readonly importers = new Map<ImportKind, Importer<unknown>>();

  register<Row>(importer: Importer<Row>): void {
    this.importers.set(importer.kind, importer);
  }

  async open(actor: Actor, kind: ImportKind): Promise<OpenImporter<unknown>> {
    const importer = found(this.importers.get(kind), 'Importer');
    if (hasRole(actor.role, importer.role)) return importer.open(actor);
    throw importer.role === 'admin'
      ? forbidden('admins_only', 'Only an admin can import these')
      : forbidden('supervisors_only', 'Only a supervisor or an admin can import these');
  }
}
