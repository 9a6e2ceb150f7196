import { PageQuery } from '@contact-center/contract/api';
import { Controller, Get, Query } from '@nestjs/common';
import { AtLeast, CurrentActor } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { AuditLog } from './audit-log.service';

@Controller('audit-log')
@AtLeast('admin')
export class AuditController {
  constructor(private readonly log: AuditLog) {}

  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: PageQuery) {
    return this.log.list(actor, query);
  }
}
