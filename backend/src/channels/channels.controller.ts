import { CHAT_CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { ChannelChanges, NewChannel } from '@contact-center/contract/channels';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { wholeList } from '../platform/database/paging';
import { RateLimit } from '../platform/http/rate-limit';
import { ChannelRegistry } from './channel-registry';
import { guideOf, type SettingValues } from './channel-settings';
import { ChannelUpkeep } from './channel-upkeep';
import { ChannelsService } from './channels.service';

/** A type's settings travel beside the DTO's fields, and its adapter checks them. */
const wholeBody = (request: Request) => (request.body ?? {}) as SettingValues;

@Controller()
export class ChannelsController {
  constructor(
    private readonly channels: ChannelsService,
    private readonly registry: ChannelRegistry,
    private readonly upkeep: ChannelUpkeep,
  ) {}

  @Get('channel-types')
  @AtLeast('admin')
  types() {
    const adapters = CHAT_CHANNEL_TYPES.flatMap((type) => this.registry.of({ type }) ?? []);
    return wholeList(adapters.map(guideOf));
  }

  @Get('channels')
  async list(@CurrentActor() actor: Actor) {
    return wholeList(await this.channels.list(actor));
  }

  @Get('channels/:id')
  get(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.channels.get(actor, id);
  }

  @Post('channels')
  @AtLeast('admin')
  create(@CurrentActor() actor: Actor, @Body() input: NewChannel, @Req() request: Request) {
    return this.channels.create(actor, input, wholeBody(request));
  }

  @Patch('channels/:id')
  @AtLeast('admin')
  update(
    @CurrentActor() actor: Actor,
    @Id() id: string,
    @Body() changes: ChannelChanges,
    @Req() request: Request,
  ) {
    return this.channels.update(actor, id, changes, wholeBody(request));
  }

  @Delete('channels/:id')
  @AtLeast('admin')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.channels.remove(actor, id);
  }

  @Post('channels/:id/regenerate')
  @AtLeast('admin')
  @HttpCode(200)
  regenerate(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.channels.regenerate(actor, id);
  }

  @Post('channels/:id/test')
  @AtLeast('admin')
  @RateLimit(30)
  @HttpCode(200)
  async test(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.upkeep.test(await this.channels.findFor(actor, id));
  }
}
