import { RoutingChanges, RoutingQuery } from '@contact-center/contract/routing';
import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import { AtLeast, CurrentActor } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { RoutingSettingsService } from './routing-settings.service';

@Controller('routing')
export class RoutingController {
  constructor(private readonly settings: RoutingSettingsService) {}

  @Get()
  @AtLeast('supervisor')
  view(@CurrentActor() { orgId }: Actor, @Query() { departmentId }: RoutingQuery) {
    return this.settings.view(orgId, departmentId ?? null);
  }

  @Patch()
  @AtLeast('admin')
  save(@CurrentActor() { orgId }: Actor, @Body() changes: RoutingChanges) {
    return this.settings.save(orgId, changes);
  }
}
