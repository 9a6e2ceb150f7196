import { Controller, Get, Post, Req, Res } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import type { Request, Response } from 'express';
import { Id, Public } from '../../platform/access/decorators';
import type { WebhookReply } from '../adapter/adapter';
import { Webhooks } from './webhooks.service';

const queryOf = ({ url }: Request) => new URLSearchParams(/\?.*/.exec(url)?.[0]);

function answer(response: Response, reply: WebhookReply | undefined): void {
  const { contentType, body } = reply ?? { contentType: 'text/plain', body: '' };
  response.writeHead(200, { 'content-type': `${contentType}; charset=utf-8` }).end(body);
}

@Controller('webhooks')
@Public()
export class WebhooksController {
  constructor(private readonly webhooks: Webhooks) {}

  @Get(':id')
  async handshake(@Id() id: string, @Req() request: Request, @Res() response: Response) {
    answer(response, await this.webhooks.handshake(id, queryOf(request)));
  }

  @Post(':id')
  @SkipThrottle()
  async receive(@Id() id: string, @Req() request: Request, @Res() response: Response) {
    const body = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const signed = { body, headers: request.headers, query: queryOf(request) };
    answer(response, await this.webhooks.receive(id, signed));
  }
}
