import {
  CustomerChanges,
  CustomerMerge,
  CustomerQuery,
  NewCustomer,
  type Customer,
} from '@contact-center/contract/customers';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { csvDownload, everyPage } from '../imports/csv-export';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { CONTACT_COLUMNS, exportColumns } from './contact-csv';
import { CustomersService, toCustomer } from './customers.service';

@Controller('customers')
export class CustomersController {
  constructor(
    private readonly customers: CustomersService,
    private readonly database: Database,
  ) {}

  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: CustomerQuery) {
    return this.customers.list(actor, query);
  }

  @Get('export')
  @AtLeast('supervisor')
  exportAll(@CurrentActor() actor: Actor, @Query() { q }: CustomerQuery) {
    const pages = everyPage((cursor) => this.customers.list(actor, { q, cursor, limit: 1000 }));
    return csvDownload('customers.csv', exportColumns<Customer>(CONTACT_COLUMNS), pages);
  }

  @Post()
  async create(@CurrentActor() actor: Actor, @Body() input: NewCustomer) {
    return toCustomer(await this.customers.create(this.database.db, actor, input));
  }

  @Get(':id')
  async get(@CurrentActor() actor: Actor, @Id() id: string) {
    return toCustomer(await this.customers.get(this.database.db, actor.orgId, id));
  }

  @Get(':id/matches')
  async matches(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    const { db } = this.database;
    const alike = await this.customers.alike(db, orgId, await this.customers.get(db, orgId, id));
    return wholeList(alike.filter((other) => other.id !== id).map(toCustomer));
  }

  @Patch(':id')
  async change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: CustomerChanges) {
    return toCustomer(await this.customers.change(actor, id, changes));
  }

  @Post(':id/merge')
  @HttpCode(200)
  async merge(@CurrentActor() actor: Actor, @Id() id: string, @Body() { intoId }: CustomerMerge) {
    return toCustomer(await this.customers.merge(actor, id, intoId));
  }

  @Get(':id/export')
  @AtLeast('admin')
  async exportOne(@CurrentActor() actor: Actor, @Id() id: string) {
    const json = JSON.stringify(await this.customers.everythingOn(actor, id), null, 2);
    return new StreamableFile(Buffer.from(json), {
      type: 'application/json',
      disposition: 'attachment; filename="customer.json"',
    });
  }

  @Delete(':id')
  @AtLeast('admin')
  @HttpCode(204)
  erase(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.customers.erase(actor, id);
  }
}
