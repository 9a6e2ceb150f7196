import { DepartmentChanges, NewDepartment } from '@contact-center/contract/organization';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { DepartmentsService } from './departments.service';

@Controller('departments')
export class DepartmentsController {
  constructor(
    private readonly departments: DepartmentsService,
    private readonly database: Database,
  ) {}

  @Get()
  async list(@CurrentActor() actor: Actor) {
    return wholeList(await this.departments.list(this.database.db, actor.orgId));
  }

  @Post()
  @AtLeast('admin')
  create(@CurrentActor() actor: Actor, @Body() input: NewDepartment) {
    return this.departments.create(actor, input);
  }

  @Patch(':id')
  @AtLeast('admin')
  change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: DepartmentChanges) {
    return this.departments.change(actor, id, changes);
  }

  @Delete(':id')
  @AtLeast('admin')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.departments.remove(actor, id);
  }
}
