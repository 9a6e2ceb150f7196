import { NewVisitor } from '@contact-center/contract/widget';
import { Body, Controller, Get, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Id, Public } from '../../platform/access/decorators';
import { RateLimit } from '../../platform/http/rate-limit';
import { VisitorAccess } from './visitor-access';
import { VisitorChats } from './visitor-chats';

/** The part of the visitor API that needs no token. */
@Controller('widget')
@Public()
export class EntranceController {
  constructor(
    private readonly access: VisitorAccess,
    private readonly chats: VisitorChats,
  ) {}

  @Get('channels/:id')
  async config(@Id() id: string, @Req() { headers }: Request) {
    return this.chats.config(await this.access.openChannel(id, headers));
  }

  @Post('visitors')
  @RateLimit(300)
  admit(@Body() input: NewVisitor, @Req() { headers }: Request) {
    return this.access.admit(input, headers);
  }
}
