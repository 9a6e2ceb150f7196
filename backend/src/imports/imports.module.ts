import { Module } from '@nestjs/common';
import { OrganizationModule } from '../organization/organization.module';
import { ImportFiles } from './import-files.service';
import { ImportRunner } from './import-runner.service';
import { ImportRegistry } from './importer';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';

@Module({
  imports: [OrganizationModule],
  controllers: [ImportsController],
  providers: [ImportRegistry, ImportFiles, ImportRunner, ImportsService],
  exports: [ImportRegistry],
})
export class ImportsModule {}
