import type { Health } from '@contact-center/contract/api';
import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../access/decorators';
import { Installation } from '../config/installation';
import { Database } from '../database/database';

@Controller('health')
@Public()
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly installation: Installation,
    private readonly database: Database,
  ) {}

  @Get()
  health(): Health {
    return { status: 'ok', demo: this.installation.demo };
  }

  /** 503 while the database is out of reach. */
  @Get('ready')
  async ready(): Promise<Health> {
    await this.database.pool.query('select');
    return this.health();
  }
}
