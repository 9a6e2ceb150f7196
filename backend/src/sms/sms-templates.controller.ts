import { PageQuery } from '@contact-center/contract/api';
import { NewSmsTemplate, SmsApproval, SmsTemplateChanges } from '@contact-center/contract/sms';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { SmsTemplates } from './sms-templates.service';

@Controller('sms/templates')
export class SmsTemplatesController {
  constructor(private readonly templates: SmsTemplates) {}

  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: PageQuery) {
    return this.templates.list(actor, query);
  }

  @Post()
  create(@CurrentActor() actor: Actor, @Body() input: NewSmsTemplate) {
    return this.templates.create(actor, input);
  }

  @Patch(':id')
  change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: SmsTemplateChanges) {
    return this.templates.change(actor, id, changes);
  }

  @Post(':id/approve')
  @AtLeast('admin')
  @HttpCode(200)
  approve(@CurrentActor() actor: Actor, @Id() id: string, @Body() approval: SmsApproval) {
    return this.templates.approve(actor, id, approval);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.templates.remove(actor, id);
  }
}
