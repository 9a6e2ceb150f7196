import { ImportOptions, ImportUpload } from '@contact-center/contract/imports';
import { Body, Controller, Get, HttpCode, Post, Query, Req } from '@nestjs/common';
import type { Request } from 'express';
import { CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { RateLimit } from '../platform/http/rate-limit';
import { ImportsService } from './imports.service';

@Controller('imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post('files')
  @RateLimit(20)
  upload(@CurrentActor() actor: Actor, @Req() request: Request, @Query() upload: ImportUpload) {
    return this.imports.upload(actor, request, upload);
  }

  @Post(':id/preview')
  @HttpCode(200)
  @RateLimit(60)
  preview(@CurrentActor() actor: Actor, @Id() id: string, @Body() options: ImportOptions) {
    return this.imports.preview(actor, id, options);
  }

  @Post(':id/start')
  @HttpCode(202)
  @RateLimit(20)
  start(@CurrentActor() actor: Actor, @Id() id: string, @Body() options: ImportOptions) {
    return this.imports.start(actor, id, options);
  }

  @Get(':id')
  progress(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.imports.progress(actor, id);
  }

  @Get(':id/failed-rows')
  @RateLimit(20)
  failedRows(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.imports.failedRows(actor, id);
  }
}
