import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { conversations } from '../conversations/conversations.tables';
import { organizations } from '../organization/organization.tables';
import { Clock, SECOND } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Every } from '../platform/jobs/timers';
import { Assigner } from './assigner';
import { LongWaits } from './long-waits';
import type { Desk } from './routing-plan';
import { RoutingSettingsService } from './routing-settings.service';
import { StalledConversations } from './stalled-conversations';

/** Looks for what only the passing of time brings about. */
@Injectable()
export class Patrol {
  constructor(
    private readonly database: Database,
    private readonly settings: RoutingSettingsService,
    private readonly stalled: StalledConversations,
    private readonly waits: LongWaits,
    private readonly assigner: Assigner,
    private readonly clock: Clock,
  ) {}

  @Every(20 * SECOND)
  async run(): Promise<void> {
    for (const { id: orgId } of await this.database.db.select().from(organizations)) {
      const busy = await this.busyDepartments(orgId);
      const desks: Desk[] = [];
      for (const { departmentId } of busy) {
        desks.push({ ...(await this.settings.of({ orgId, departmentId })), orgId, departmentId });
      }
      const open = desks.filter(({ calendar }) => calendar.isOpen(this.clock.now()));
      for (const desk of desks) await this.stalled.closeIdleBots(desk);
      for (const desk of open) await this.stalled.requeueUnanswered(desk);
      // An agent who merely comes back into view raises no event.
      await this.assigner.drain({ orgId });
      for (const desk of open) {
        await this.waits.tellPositions(desk);
        await this.waits.alertSupervisors(desk);
      }
    }
  }

  private busyDepartments(orgId: string) {
    const isOpen = inArray(conversations.state, ['bot', 'queued', 'active']);
    return this.database.db
      .selectDistinct({ departmentId: conversations.departmentId })
      .from(conversations)
      .where(and(eq(conversations.orgId, orgId), isOpen));
  }
}
