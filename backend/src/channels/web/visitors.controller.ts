import { FileUpload } from '@contact-center/contract/files';
import {
  EmailCodeProof,
  EmailCodeRequest,
  NewLeftMessage,
  NewVisitorMessage,
  VisitorDetails,
  VisitorMessageQuery,
  VisitorReadMark,
} from '@contact-center/contract/widget';
import { Body, Controller, Get, HttpCode, Post, Put, Query, Req, UseGuards } from '@nestjs/common';
import type { Request } from 'express';
import { Public } from '../../platform/access/decorators';
import { RateLimit } from '../../platform/http/rate-limit';
import { EmailReplies } from './email-replies';
import type { Visitor } from './visitor-access';
import { VisitorChats } from './visitor-chats';
import { VisitorMessages } from './visitor-messages';
import { VisitorProfiles } from './visitor-profiles';
import { CurrentVisitor, VisitorGuard } from './visitor.guard';

/** Tokens cost nothing, so routes that fill a disk or send mail are limited by address. */
@Controller('widget')
@Public()
@UseGuards(VisitorGuard)
export class VisitorsController {
  constructor(
    private readonly chats: VisitorChats,
    private readonly messages: VisitorMessages,
    private readonly profiles: VisitorProfiles,
    private readonly emailReplies: EmailReplies,
  ) {}

  @Get('chat')
  chat(@CurrentVisitor() visitor: Visitor) {
    return this.chats.chat(visitor);
  }

  @Post('messages')
  @RateLimit(120, 'token')
  send(@CurrentVisitor() visitor: Visitor, @Body() input: NewVisitorMessage) {
    return this.messages.send(visitor, input);
  }

  @Get('messages')
  list(@CurrentVisitor() visitor: Visitor, @Query() query: VisitorMessageQuery) {
    return this.messages.list(visitor, query);
  }

  @Post('files')
  @RateLimit(30)
  upload(
    @CurrentVisitor() visitor: Visitor,
    @Query() { name }: FileUpload,
    @Req() request: Request,
  ) {
    return this.messages.upload(visitor, name, request);
  }

  @Post('read')
  @HttpCode(204)
  markRead(@CurrentVisitor() visitor: Visitor, @Body() mark: VisitorReadMark) {
    return this.messages.markRead(visitor, mark);
  }

  @Put('profile')
  @RateLimit(60)
  introduce(@CurrentVisitor() visitor: Visitor, @Body() details: VisitorDetails) {
    return this.profiles.introduce(visitor, details);
  }

  @Post('email/code')
  @HttpCode(204)
  @RateLimit(5)
  sendCode(@CurrentVisitor() visitor: Visitor, @Body() input: EmailCodeRequest) {
    return this.emailReplies.sendCode(visitor, input);
  }

  @Post('email/confirm')
  @RateLimit(20)
  confirm(@CurrentVisitor() visitor: Visitor, @Body() { code }: EmailCodeProof) {
    return this.emailReplies.confirm(visitor, code);
  }

  @Post('tickets')
  @RateLimit(5)
  leaveMessage(@CurrentVisitor() visitor: Visitor, @Body() input: NewLeftMessage) {
    return this.profiles.leaveMessage(visitor, input);
  }
}
