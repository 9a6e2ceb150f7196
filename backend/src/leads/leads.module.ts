import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module';
import { ImportsModule } from '../imports/imports.module';
import { OrganizationModule } from '../organization/organization.module';
import { LeadImport } from './lead-import';
import { LeadSettingsService } from './lead-settings.service';
import { LeadsController } from './leads.controller';
import { LeadsService } from './leads.service';

@Module({
  imports: [OrganizationModule, ImportsModule, CustomersModule],
  controllers: [LeadsController],
  providers: [LeadsService, LeadSettingsService, LeadImport],
  exports: [LeadsService],
})
export class LeadsModule {}
