import { Controller, Get, Header, Req } from '@nestjs/common';
import type { Request } from 'express';
import { bearerToken, Public } from '../access/decorators';
import { Settings } from '../config/settings';
import { notFound } from '../errors';
import { sameSecret } from '../secrets';
import { Metrics } from './metrics';

/** For Prometheus, with METRICS_TOKEN as its bearer token. */
@Controller('metrics')
@Public()
export class MetricsController {
  constructor(
    private readonly metrics: Metrics,
    private readonly settings: Settings,
  ) {}

  @Get()
  @Header('Content-Type', 'text/plain; version=0.0.4')
  read(@Req() request: Request): Promise<string> {
    const { METRICS_TOKEN } = this.settings;
    if (!METRICS_TOKEN || !sameSecret(bearerToken(request) ?? '', METRICS_TOKEN))
      throw notFound('Page');
    return this.metrics.registry.metrics();
  }
}
