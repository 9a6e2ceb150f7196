import { CUSTOMER_LANGUAGES } from '@contact-center/contract/languages';
import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import type { Request, Response } from 'express';
import { Public } from '../../platform/access/decorators';
import { MINUTE } from '../../platform/clock';
import { found } from '../../platform/errors';
import { packagePath } from '../../platform/paths';

const BUILT = { root: packagePath('widget/dist'), maxAge: 5 * MINUTE };

@Controller()
@Public()
@SkipThrottle()
@ApiExcludeController()
export class WidgetFilesController {
  @Get('widget.js')
  script(@Req() request: Request, @Res() response: Response): void {
    response.type('js').vary('Accept-Encoding');
    if (!request.acceptsEncodings('gzip')) return response.sendFile('widget.js', BUILT);
    response.sendFile('widget.js.gz', { ...BUILT, headers: { 'Content-Encoding': 'gzip' } });
  }

  @Get('chat/wording/:language.json')
  wording(@Param('language') wanted: string, @Res() response: Response): void {
    const language = CUSTOMER_LANGUAGES.find((known) => known === wanted && known !== 'en');
    response.sendFile(`wording/${found(language, 'Language')}.json`, BUILT);
  }

  @Get('chat/client/chat-client.mjs')
  client(@Res() response: Response): void {
    response.sendFile('chat-client.mjs', BUILT);
  }

  @Get('chat/client/chat-client.d.mts')
  clientTypes(@Res() response: Response): void {
    response.type('text').sendFile('chat-client.d.mts', BUILT);
  }

  /** The page itself says, in the visitor's language, if there is no such chat. */
  @Get('chat/:channelId')
  page(@Res() response: Response): void {
    response.sendFile('chat.html', BUILT);
  }
}
