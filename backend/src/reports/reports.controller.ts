import { ReportQuery } from '@contact-center/contract/reports';
import { Controller, Get, Query } from '@nestjs/common';
import { OrganizationsService } from '../organization/organizations.service';
import { AtLeast, CurrentActor } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { RateLimit } from '../platform/http/rate-limit';
import { conversationReport } from './conversation-report';
import { periodOf } from './period';
import { ticketReport } from './ticket-report';

@Controller('reports')
@AtLeast('supervisor')
@RateLimit(60)
export class ReportsController {
  constructor(
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly clock: Clock,
  ) {}

  @Get('conversations')
  async conversations(@CurrentActor() actor: Actor, @Query() query: ReportQuery) {
    return conversationReport(this.database.db, await this.scope(actor, query));
  }

  @Get('tickets')
  async tickets(@CurrentActor() actor: Actor, @Query() query: ReportQuery) {
    return ticketReport(this.database.db, await this.scope(actor, query));
  }

  private async scope(actor: Actor, query: ReportQuery) {
    const { timeZone } = await this.organizations.get(this.database.db, actor.orgId);
    const now = this.clock.now();
    return { actor, now, period: periodOf(query, timeZone, now), departmentId: query.departmentId };
  }
}
