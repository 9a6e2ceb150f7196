import {
  Conversion,
  LeadChanges,
  LeadQuery,
  LeadSettings,
  LeadStatsQuery,
  NewLead,
  type Lead,
} from '@contact-center/contract/leads';
import { Body, Controller, Get, Patch, Post, Put, Query } from '@nestjs/common';
import { exportColumns } from '../customers/contact-csv';
import { CustomersService, toCustomer } from '../customers/customers.service';
import { csvDownload, everyPage } from '../imports/csv-export';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { LEAD_COLUMNS } from './lead-import';
import { LeadSettingsService } from './lead-settings.service';
import { LeadsService, toLead } from './leads.service';

@Controller('leads')
export class LeadsController {
  constructor(
    private readonly leads: LeadsService,
    private readonly customers: CustomersService,
    private readonly settings: LeadSettingsService,
    private readonly database: Database,
  ) {}

  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: LeadQuery) {
    return this.leads.list(actor, query);
  }

  @Get('export')
  @AtLeast('supervisor')
  exportAll(@CurrentActor() actor: Actor, @Query() query: LeadQuery) {
    const pages = everyPage((cursor) => this.leads.list(actor, { ...query, cursor, limit: 1000 }));
    return csvDownload('leads.csv', exportColumns<Lead>(LEAD_COLUMNS), pages);
  }

  @Get('stats')
  stats(@CurrentActor() actor: Actor, @Query() { days = 30 }: LeadStatsQuery) {
    return this.leads.stats(actor, days);
  }

  @Get('settings')
  getSettings(@CurrentActor() actor: Actor) {
    return this.settings.get(actor.orgId);
  }

  @Put('settings')
  @AtLeast('admin')
  saveSettings(@CurrentActor() actor: Actor, @Body() settings: LeadSettings) {
    return this.settings.save(actor.orgId, settings);
  }

  @Post()
  async create(@CurrentActor() { orgId, id }: Actor, @Body() input: NewLead) {
    return toLead(await this.database.transaction((tx) => this.leads.create(tx, orgId, input, id)));
  }

  @Get(':id')
  async get(@CurrentActor() actor: Actor, @Id() id: string) {
    return toLead(await this.leads.get(this.database.db, actor.orgId, id));
  }

  /** Customers with the same phone or e-mail, whom the lead could be linked to. */
  @Get(':id/matches')
  async matches(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    const { db } = this.database;
    return wholeList(
      (await this.customers.alike(db, orgId, await this.leads.get(db, orgId, id))).map(toCustomer),
    );
  }

  @Patch(':id')
  async change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: LeadChanges) {
    return toLead(await this.leads.change(actor, id, changes));
  }

  @Post(':id/convert')
  async convert(
    @CurrentActor() actor: Actor,
    @Id() id: string,
    @Body() { customerId }: Conversion,
  ) {
    return toCustomer(await this.leads.convert(actor, id, customerId));
  }
}
