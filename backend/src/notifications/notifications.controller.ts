import { PageQuery } from '@contact-center/contract/api';
import { NotificationSettingsChanges, SeenMark } from '@contact-center/contract/notifications';
import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { CurrentActor } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { OwnNotifications } from './own-notifications.service';

@Controller()
export class NotificationsController {
  constructor(private readonly own: OwnNotifications) {}

  @Get('notifications')
  list(@CurrentActor() actor: Actor, @Query() query: PageQuery) {
    return this.own.list(actor, query);
  }

  @Post('notifications/seen')
  @HttpCode(204)
  markSeen(@CurrentActor() actor: Actor, @Body() mark: SeenMark) {
    return this.own.markSeen(actor, mark);
  }

  @Get('notification-settings')
  settings(@CurrentActor() actor: Actor) {
    return this.own.settings(actor);
  }

  @Patch('notification-settings')
  change(@CurrentActor() actor: Actor, @Body() changes: NotificationSettingsChanges) {
    return this.own.change(actor, changes);
  }
}
