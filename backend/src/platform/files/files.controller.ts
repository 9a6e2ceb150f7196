import { FileLink, FileUpload, type Attachment } from '@contact-center/contract/files';
import { Controller, Get, Post, Query, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { CurrentActor, Id, Public } from '../access/decorators';
import type { Actor } from '../access/policy';
import { RateLimit } from '../http/rate-limit';
import { Files } from './files.service';

/** Types that a browser shows but cannot run. Everything else is a download. */
const PASSIVE_TYPES = /^(image\/(png|jpeg|gif|webp|avif|heic)|(audio|video)\/[\w.-]+)$/;

@Controller('files')
export class FilesController {
  constructor(private readonly files: Files) {}

  @Post()
  @RateLimit(300)
  upload(
    @CurrentActor() actor: Actor,
    @Query() { name }: FileUpload,
    @Req() request: Request,
  ): Promise<Attachment> {
    return this.files.upload(request, { orgId: actor.orgId, uploader: actor.id, name });
  }

  @Get(':id')
  @Public()
  async download(
    @Id() id: string,
    @Query() { expires, signature }: FileLink,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const file = await this.files.findLinked(id, expires, signature);
    const ranges = request.range(file.size);
    const range = typeof ranges === 'object' && ranges.length === 1 ? ranges[0] : undefined;
    const bytes = await this.files.read(id, range);

    const isPassive = PASSIVE_TYPES.test(file.contentType);
    if (!isPassive) response.attachment(file.name);
    if (range) {
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.size}`);
    }
    response.set({
      'Content-Type': isPassive ? file.contentType : 'application/octet-stream',
      'Content-Length': range ? range.end - range.start + 1 : file.size,
      'Content-Security-Policy': "sandbox; default-src 'none'; media-src 'self'",
      'Cache-Control': 'private, max-age=86400',
      'Accept-Ranges': 'bytes',
    });
    // A player that seeks hangs up in mid-stream; that is no fault.
    await pipeline(bytes, response).catch(() => response.destroy());
  }
}
