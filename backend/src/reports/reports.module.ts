import { Module } from '@nestjs/common';
import { OrganizationModule } from '../organization/organization.module';
import { ReportsController } from './reports.controller';

@Module({ imports: [OrganizationModule], controllers: [ReportsController] })
export class ReportsModule {}
