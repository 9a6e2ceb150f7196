import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module';
import { Installation } from '../platform/config/installation';

/** Runs a command's work on the services, with no HTTP server and no jobs. */
export async function withApp(
  work: (app: INestApplicationContext) => Promise<void>,
): Promise<void> {
  const installation = await Installation.open(process.env);
  try {
    const app = await NestFactory.createApplicationContext(AppModule.of(installation), {
      logger: false,
      abortOnError: false,
    });
    await work(app).finally(() => app.close());
  } finally {
    await installation.close();
  }
}
