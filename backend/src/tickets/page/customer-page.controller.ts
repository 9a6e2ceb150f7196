import { TicketPagePost } from '@contact-center/contract/ticket-events';
import { validateInput } from '@contact-center/contract/validate';
import { Controller, Get, Param, Post, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Public } from '../../platform/access/decorators';
import { RateLimit } from '../../platform/http/rate-limit';
import { CustomerPage } from './customer-page.service';
import { readPageForm } from './page-form';
import { goneHtml, pageHtml } from './page-html';
import { pageLanguage } from './page-text';

const languageOf = (request: Request) => pageLanguage(request.acceptsLanguages());

function send(response: Response, status: number, html: string): void {
  response.status(status).set('Cache-Control', 'no-store').type('html').send(html);
}

@Controller('t')
@Public()
@ApiExcludeController()
export class CustomerPageController {
  constructor(private readonly page: CustomerPage) {}

  @Get(':token')
  @RateLimit(120)
  async show(@Param('token') token: string, @Req() request: Request, @Res() response: Response) {
    const ticket = await this.page.ticketOf(token);
    if (!ticket) return send(response, 404, goneHtml(languageOf(request)));
    send(response, 200, pageHtml(await this.page.view(ticket), languageOf(request)));
  }

  @Post(':token')
  @RateLimit(20)
  async post(@Param('token') token: string, @Req() request: Request, @Res() response: Response) {
    const ticket = await this.page.ticketOf(token);
    if (!ticket) return send(response, 404, goneHtml(languageOf(request)));
    const { fields: form, files } = await readPageForm(request, this.page.uploadsTo(ticket));
    // Browsers count a line break as one character, and send it as two.
    const typed = typeof form.text === 'string' ? form.text.replaceAll('\r\n', '\n') : undefined;
    const { value } = validateInput(TicketPagePost, { ...form, text: typed });
    if (value?.rating) {
      await this.page.rate(ticket, value.rating);
      return response.redirect(303, `${token}#end`);
    }
    if (value?.text && files) {
      const shownOn = await this.page.reply(ticket, value.text, files, value.clientId);
      return response.redirect(303, `${shownOn}#end`);
    }
    const refused = { text: typed ?? '', reason: files ? 'empty' : 'badFiles' } as const;
    send(response, 422, pageHtml(await this.page.view(ticket), languageOf(request), refused));
  }
}
