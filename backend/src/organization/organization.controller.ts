import { OrganizationChanges, type Organization } from '@contact-center/contract/organization';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { AtLeast, CurrentActor } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { toOrganization } from './organization.views';
import { OrganizationsService } from './organizations.service';

@Controller('organization')
export class OrganizationController {
  constructor(
    private readonly organizations: OrganizationsService,
    private readonly database: Database,
  ) {}

  @Get()
  async get(@CurrentActor() actor: Actor): Promise<Organization> {
    return toOrganization(await this.organizations.get(this.database.db, actor.orgId));
  }

  @Patch()
  @AtLeast('admin')
  async change(@CurrentActor() actor: Actor, @Body() changes: OrganizationChanges) {
    return toOrganization(await this.organizations.change(actor, changes));
  }
}
