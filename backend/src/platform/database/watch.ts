import { Injectable, Logger, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../clock';
import { Installation } from '../config/installation';
import { rootCause } from '../errors';
import { newClient } from './connection';

const PROBE_EVERY_MS = 500;
const SILENT_SECONDS = 5;

/**
 * Asks the database twice a second whether it is there. TCP alone would wait a quarter of an hour
 * for one that has gone silent, and a time-out on each query would end honest long ones too.
 */
@Injectable()
export class DatabaseWatch implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseWatch.name);
  private readonly sockets = new Set<Socket>();
  private readonly stopping = new AbortController();
  private watching?: Promise<void>;
  private outage?: Error;

  constructor(private readonly installation: Installation) {}

  /** For `newPool` and `newClient`. During an outage it fails at once, with the cause. */
  readonly newSocket = (): Socket => {
    const socket = new Socket().once('close', () => this.sockets.delete(socket));
    this.sockets.add(socket);
    if (this.outage) process.nextTick((cause: Error) => socket.destroy(cause), this.outage);
    return socket;
  };

  onModuleInit(): void {
    this.watching = this.watch();
  }

  async onApplicationShutdown(): Promise<void> {
    this.stopping.abort();
    await this.watching;
  }

  private async watch(): Promise<void> {
    do {
      await this.probeUntilLost().catch(() => this.revive());
    } while (await this.pause());
  }

  private async probeUntilLost(): Promise<void> {
    const socket = new Socket();
    const client = newClient(this.installation.databaseUrl, () => socket);
    // Counted in ticks, so that a pause of this process is not taken for the database's.
    let silentSeconds = 0;
    const timer = setInterval(() => {
      if (++silentSeconds <= SILENT_SECONDS) return;
      const silence = new Error(`The database has not answered for ${SILENT_SECONDS} s`);
      this.declare(Object.assign(silence, { code: 'ETIMEDOUT' }));
      socket.destroy();
    }, SECOND);
    try {
      await client.connect();
      do {
        await client.query('select');
        silentSeconds = 0;
        this.outage = undefined;
      } while (await this.pause());
    } finally {
      await client.end();
      clearInterval(timer);
    }
  }

  private async revive(): Promise<void> {
    if (this.stopping.signal.aborted) return;
    await this.installation.reviveDatabase().catch((error) => this.declare(rootCause(error)));
  }

  private declare(outage: Error): void {
    if (outage.message !== this.outage?.message) this.logger.error(outage.message);
    this.outage = outage;
    for (const socket of this.sockets) socket.destroy(outage);
  }

  /** False once the server is stopping. */
  private pause(): Promise<boolean> {
    return sleep(PROBE_EVERY_MS, true, { signal: this.stopping.signal }).catch(() => false);
  }
}
