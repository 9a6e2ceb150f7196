import { Module } from '@nestjs/common';
import { RoutingSettingsService } from './routing-settings.service';
import { RoutingController } from './routing.controller';

@Module({
  controllers: [RoutingController],
  providers: [RoutingSettingsService],
  exports: [RoutingSettingsService],
})
export class RoutingModule {}
