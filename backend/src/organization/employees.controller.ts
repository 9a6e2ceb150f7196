import { EmployeeChanges, EmployeeQuery, NewEmployee } from '@contact-center/contract/organization';
import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { EmployeesService } from './employees.service';
import { toEmployee } from './organization.views';

@Controller('employees')
export class EmployeesController {
  constructor(private readonly employees: EmployeesService) {}

  /** Open to agents, who pick colleagues to assign and mention. */
  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: EmployeeQuery) {
    return this.employees.list(actor, query);
  }

  @Post()
  @AtLeast('admin')
  async invite(@CurrentActor() actor: Actor, @Body() input: NewEmployee) {
    return toEmployee(await this.employees.invite(actor, input));
  }

  @Patch(':id')
  @AtLeast('admin')
  async change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: EmployeeChanges) {
    return toEmployee(await this.employees.change(actor, id, changes));
  }
}
