import { NewSavedReply, SavedReplyChanges } from '@contact-center/contract/saved-replies';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { wholeList } from '../../platform/database/paging';
import { SavedReplies } from './saved-replies.service';

@Controller('saved-replies')
export class SavedRepliesController {
  constructor(private readonly replies: SavedReplies) {}

  @Get()
  async list(@CurrentActor() actor: Actor) {
    return wholeList(await this.replies.list(actor));
  }

  @Post()
  create(@CurrentActor() actor: Actor, @Body() input: NewSavedReply) {
    return this.replies.create(actor, input);
  }

  @Patch(':id')
  change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: SavedReplyChanges) {
    return this.replies.change(actor, id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.replies.remove(actor, id);
  }
}
