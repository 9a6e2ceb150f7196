import { Module } from '@nestjs/common';
import { Actors } from './actors.service';
import { AgentStatuses } from './agent-statuses.service';
import { DepartmentsController } from './departments.controller';
import { DepartmentsService } from './departments.service';
import { EmployeesController } from './employees.controller';
import { EmployeesService } from './employees.service';
import { OrganizationController } from './organization.controller';
import { OrganizationsService } from './organizations.service';

const services = [
  OrganizationsService,
  DepartmentsService,
  EmployeesService,
  AgentStatuses,
  Actors,
];

@Module({
  controllers: [OrganizationController, DepartmentsController, EmployeesController],
  providers: services,
  exports: services,
})
export class OrganizationModule {}
