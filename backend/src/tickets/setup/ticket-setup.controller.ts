import { NewTicketField, TicketFieldChanges } from '@contact-center/contract/ticket-fields';
import { SlaPolicyInput, TicketSettingsChanges } from '@contact-center/contract/ticket-sla';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { wholeList } from '../../platform/database/paging';
import { TicketSetupService } from './ticket-setup.service';

@Controller()
@AtLeast('admin')
export class TicketSetupController {
  constructor(private readonly setup: TicketSetupService) {}

  @Get('ticket-fields')
  @AtLeast('agent')
  async fields(@CurrentActor() { orgId }: Actor) {
    return wholeList((await this.setup.read(orgId)).fields);
  }

  @Post('ticket-fields')
  addField(@CurrentActor() { orgId }: Actor, @Body() input: NewTicketField) {
    return this.setup.addField(orgId, input);
  }

  @Patch('ticket-fields/:id')
  changeField(
    @CurrentActor() { orgId }: Actor,
    @Id() id: string,
    @Body() changes: TicketFieldChanges,
  ) {
    return this.setup.changeField(orgId, id, changes);
  }

  @Delete('ticket-fields/:id')
  @HttpCode(204)
  removeField(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    return this.setup.removeField(orgId, id);
  }

  @Get('sla-policies')
  async policies(@CurrentActor() { orgId }: Actor) {
    return wholeList((await this.setup.read(orgId)).policies);
  }

  @Post('sla-policies')
  addPolicy(@CurrentActor() { orgId }: Actor, @Body() input: SlaPolicyInput) {
    return this.setup.savePolicy(orgId, null, input);
  }

  @Put('sla-policies/:id')
  replacePolicy(@CurrentActor() { orgId }: Actor, @Id() id: string, @Body() input: SlaPolicyInput) {
    return this.setup.savePolicy(orgId, id, input);
  }

  @Delete('sla-policies/:id')
  @HttpCode(204)
  removePolicy(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    return this.setup.removePolicy(orgId, id);
  }

  @Get('ticket-settings')
  async settings(@CurrentActor() { orgId }: Actor) {
    return (await this.setup.read(orgId)).settings;
  }

  @Patch('ticket-settings')
  changeSettings(@CurrentActor() { orgId }: Actor, @Body() changes: TicketSettingsChanges) {
    return this.setup.changeSettings(orgId, changes);
  }
}
