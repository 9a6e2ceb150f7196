import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { APP_GUARD, DiscoveryModule } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import { Clock } from './clock';
import { Installation } from './config/installation';
import { provideSettings, Settings } from './config/settings';
import { Database } from './database/database';
import { DatabaseWatch } from './database/watch';
import { ClusterBus } from './events/cluster-bus';
import { Events } from './events/events';
import { Handlers } from './events/handlers';
import { BlobStore, StorageSettings } from './files/blob-store';
import { FilesController } from './files/files.controller';
import { Files } from './files/files.service';
import { openBlobStore } from './files/open-blob-store';
import { HealthController } from './http/health.controller';
import { Metrics } from './http/metrics';
import { MetricsController } from './http/metrics.controller';
import { throttlerOptions } from './http/rate-limit';
import { Jobs } from './jobs/jobs';
import { Leases } from './jobs/leases';
import { Timers } from './jobs/timers';
import { Worker } from './jobs/worker';
import { Mailer } from './mail/mailer';
import { AddressGuard, HostResolver } from './outbound/address-guard';
import { OutboundHttp } from './outbound/outbound-http';
import { Realtime } from './realtime/realtime';
import { Secrets } from './secrets';
import { Terminal } from './terminal';

/** Global: any module injects these without importing anything. */
@Module({})
export class PlatformModule {
  static of(installation: Installation): DynamicModule {
    const { settings, environment, secretKey } = installation;
    const shared = [
      { provide: Installation, useValue: installation },
      { provide: Settings, useValue: settings },
      { provide: Secrets, useValue: new Secrets(secretKey) },
      {
        provide: BlobStore,
        inject: [StorageSettings],
        useFactory: (storage: StorageSettings) => openBlobStore(settings.DATA_DIR, storage),
      },
      ...[Clock, Terminal, Database, Events, ClusterBus, Realtime, Jobs, Leases, Timers, Worker],
      ...[Mailer, Files, HostResolver, AddressGuard, OutboundHttp],
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [
        DiscoveryModule,
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => ({ environment })],
        }),
        ThrottlerModule.forRoot(throttlerOptions(settings.RATE_LIMIT_SCALE)),
        // No request logs: paths and headers carry tokens.
        LoggerModule.forRoot({
          pinoHttp: [{ level: settings.LOG_LEVEL }, process.stderr],
          forRoutes: [],
        }),
      ],
      controllers: [HealthController, MetricsController, FilesController],
      providers: [
        ...shared,
        DatabaseWatch,
        Handlers,
        Metrics,
        provideSettings(StorageSettings),
        { provide: APP_GUARD, useClass: ThrottlerGuard },
      ],
      exports: shared,
    };
  }
}
