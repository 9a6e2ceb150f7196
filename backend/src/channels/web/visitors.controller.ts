import { MessageQuery, NewMessage } from '@contact-center/contract/messages';
import { NewVisitor } from '@contact-center/contract/widget';
import { Body, Controller, Get, Post, Query, Req } from '@nestjs/common';
import type { Request } from 'express';
import { bearerToken, Public } from '../../platform/access/decorators';
import { RateLimit } from '../../platform/http/rate-limit';
import { Visitors } from './visitors.service';

@Controller('widget')
@Public()
export class VisitorsController {
  constructor(private readonly visitors: Visitors) {}

  @Post('visitors')
  @RateLimit(300)
  admit(@Body() { channelId }: NewVisitor) {
    return this.visitors.admit(channelId);
  }

  @Post('messages')
  @RateLimit(120, 'token')
  async send(@Req() request: Request, @Body() input: NewMessage) {
    return this.visitors.send(await this.visitors.authenticate(bearerToken(request)), input);
  }

  @Get('messages')
  async list(@Req() request: Request, @Query() query: MessageQuery) {
    return this.visitors.list(await this.visitors.authenticate(bearerToken(request)), query);
  }
}
