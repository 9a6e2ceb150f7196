import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AppModule } from '../app.module';
import { SignIn } from '../auth/sign-in.service';
import { SECOND } from '../platform/clock';
import { Installation } from '../platform/config/installation';
import { readSettings, runsAsRoot, Settings, type Environment } from '../platform/config/settings';
import { allowPassage } from '../platform/database/built-in';
import { describeError } from '../platform/errors';
import { SERVER_OPTIONS, startServing, trackRequests } from '../server';

const withinGrace = (work?: Promise<unknown>) => Promise.race([work, sleep(10 * SECOND)]);

/** The sample company has a database and files of its own, and mails nobody. */
async function demoEnvironment(): Promise<Environment> {
  const { DATABASE_URL, SMTP_URL, S3_BUCKET, SECRET_KEY, ...kept } = process.env;
  const { DATA_DIR } = readSettings(Settings, kept);
  if (runsAsRoot() && existsSync(DATA_DIR)) await allowPassage(DATA_DIR);
  return { ...kept, DATA_DIR: join(DATA_DIR, 'demo') };
}

export async function serve(demo: boolean): Promise<void> {
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  // One stray failure must not drop every customer's connection.
  process.on('unhandledRejection', (error) => Logger.error(describeError(error)));
  // Nor must a log whose disk is full, or whose reader has gone.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

  console.log('Opening the database…');
  const installation = await Installation.open(demo ? await demoEnvironment() : process.env, {
    demo,
  });
  let app: NestExpressApplication | undefined;
  try {
    app = await NestFactory.create<NestExpressApplication>(
      AppModule.of(installation),
      SERVER_OPTIONS,
    );
    const finishRequests = trackRequests(app.getHttpServer());
    await startServing(app);
    const nextSteps = await (demo ? sampleLinks(app) : setupLink(app));
    const { publicUrl, DATA_DIR } = installation.settings;
    console.log(
      [`Contact Center is ready at ${publicUrl} (data in ${DATA_DIR})`, ...nextSteps].join('\n'),
    );
    await stopAsked;
    console.log('Stopping…');
    await withinGrace(finishRequests());
  } finally {
    await withinGrace(app?.close());
    await installation.close();
  }
  process.exit(0);
}

async function setupLink(app: NestExpressApplication): Promise<string[]> {
  const signIn = app.get(SignIn);
  return (await signIn.needsSetup()) ? [`Set up your company: ${await signIn.setupLink()}`] : [];
}

async function sampleLinks(app: NestExpressApplication): Promise<string[]> {
  const { openSampleCompany } = await import('./sample/sample-company.js');
  return openSampleCompany(app);
}
