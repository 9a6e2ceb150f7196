import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { Actors } from './actors.service';
import { AgentStatuses } from './agent-statuses.service';
import { AuditLog } from './audit/audit-log.service';
import { AuditController } from './audit/audit.controller';
import { AuditInterceptor } from './audit/audit.interceptor';
import { DepartmentsController } from './departments.controller';
import { DepartmentsService } from './departments.service';
import { EmployeesController } from './employees.controller';
import { EmployeesService } from './employees.service';
import { OrganizationController } from './organization.controller';
import { OrganizationsService } from './organizations.service';
import { VerificationController } from './verification/verification.controller';
import { Verifications } from './verification/verification.service';

const services = [
  OrganizationsService,
  DepartmentsService,
  EmployeesService,
  AgentStatuses,
  Actors,
  AuditLog,
  Verifications,
];

@Module({
  controllers: [
    OrganizationController,
    DepartmentsController,
    EmployeesController,
    AuditController,
    VerificationController,
  ],
  providers: [...services, { provide: APP_INTERCEPTOR, useClass: AuditInterceptor }],
  exports: services,
})
export class OrganizationModule {}
