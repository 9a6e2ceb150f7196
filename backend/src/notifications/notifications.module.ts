import { Module } from '@nestjs/common';
import { OrganizationModule } from '../organization/organization.module';
import { NotificationsController } from './notifications.controller';
import { Notifications } from './notifications.service';
import { OwnNotifications } from './own-notifications.service';
import { UnseenMail } from './unseen-mail.service';

@Module({
  imports: [OrganizationModule],
  controllers: [NotificationsController],
  providers: [Notifications, OwnNotifications, UnseenMail],
  exports: [Notifications],
})
export class NotificationsModule {}
