import { Module } from '@nestjs/common';
import { ImportsModule } from '../imports/imports.module';
import { OrganizationModule } from '../organization/organization.module';
import { ContactChecks } from './contact-details.service';
import { CustomerImport } from './customer-import';
import { CustomersController } from './customers.controller';
import { CustomersService } from './customers.service';
import { Identities } from './identities.service';

const services = [Identities, CustomersService, ContactChecks];

@Module({
  imports: [OrganizationModule, ImportsModule],
  controllers: [CustomersController],
  providers: [...services, CustomerImport],
  exports: services,
})
export class CustomersModule {}
