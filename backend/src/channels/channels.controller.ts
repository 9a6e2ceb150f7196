import { NewChannel } from '@contact-center/contract/channels';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { AtLeast, CurrentActor } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { wholeList } from '../platform/database/paging';
import { ChannelsService } from './channels.service';

@Controller('channels')
export class ChannelsController {
  constructor(private readonly channels: ChannelsService) {}

  @Get()
  async list(@CurrentActor() actor: Actor) {
    return wholeList(await this.channels.list(actor));
  }

  @Post()
  @AtLeast('admin')
  create(@CurrentActor() actor: Actor, @Body() input: NewChannel) {
    return this.channels.create(actor, input);
  }
}
