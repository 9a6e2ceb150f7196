import { PageQuery } from '@contact-center/contract/api';
import { WebhookInput } from '@contact-center/contract/integrations';
import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { RateLimit } from '../../platform/http/rate-limit';
import { WebhooksService } from './webhooks.service';

@Controller('outgoing-webhooks')
@AtLeast('admin')
export class OutgoingWebhooksController {
  constructor(private readonly webhooks: WebhooksService) {}

  @Get()
  list(@CurrentActor() actor: Actor) {
    return this.webhooks.list(actor);
  }

  @Post()
  create(@CurrentActor() actor: Actor, @Body() input: WebhookInput) {
    return this.webhooks.create(actor, input);
  }

  @Put(':id')
  replace(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: WebhookInput) {
    return this.webhooks.replace(actor, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.webhooks.remove(actor, id);
  }

  @Post(':id/secret')
  renewSecret(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.webhooks.renewSecret(actor, id);
  }

  @Post(':id/ping')
  @HttpCode(200)
  @RateLimit(20)
  ping(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.webhooks.ping(actor, id);
  }

  @Get(':id/deliveries')
  deliveries(@CurrentActor() actor: Actor, @Id() id: string, @Query() query: PageQuery) {
    return this.webhooks.deliveries(actor, id, query);
  }

  @Post(':id/resend')
  @HttpCode(204)
  resendFailed(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.webhooks.resendFailed(actor, id);
  }
}
