import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from 'pg';
import { filter, map, Subject, type Observable } from 'rxjs';
import { Installation } from '../config/installation';
import { newId } from '../database/columns';
import { newClient } from '../database/connection';
import { DatabaseWatch } from '../database/watch';
import { rootCause } from '../errors';

const CHANNEL = 'contact_center';
/** NOTIFY takes under 8,000 bytes, so a batch travels as numbered parts of one commit. */
const PART_LENGTH = 7800;
const BATCH_MS = 10;
const RECONNECT_MS = 500;

export class Topic<Payload> {
  declare readonly payload: Payload;
  constructor(readonly name: string) {}
}

type Entry = [topic: string, payload: unknown];

/** Messages may have been missed: drop caches, and have clients refetch. */
export const Resync = new Topic<null>('resync');

/**
 * Carries JSON to every server process, this one at once and the others by NOTIFY. NOTIFY takes a
 * global lock at commit, so it is batched after writes and never part of them.
 */
@Injectable()
export class ClusterBus implements BeforeApplicationShutdown {
  private readonly logger = new Logger(ClusterBus.name);
  private readonly origin = newId();
  private readonly entries = new Subject<Entry>();
  private client?: Client;
  private waiting: Entry[] = [];
  private sending?: Promise<void>;
  private received = '';
  private stopped = false;

  constructor(
    private readonly installation: Installation,
    private readonly watch: DatabaseWatch,
  ) {}

  publish<Payload>(topic: Topic<Payload>, payload: Payload): void {
    this.entries.next([topic.name, payload]);
    this.waiting.push([topic.name, payload]);
    this.sending ??= this.sendBatches();
  }

  on<Payload>(topic: Topic<Payload>): Observable<Payload> {
    return this.entries.pipe(
      filter(([name]) => name === topic.name),
      map(([, payload]) => payload as Payload),
    );
  }

  async onModuleInit(): Promise<void> {
    const client = newClient(this.installation.databaseUrl, this.watch.newSocket);
    client.on('notification', ({ payload = '' }) => this.receive(payload));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    this.client = client.once('end', () => void this.reconnect());
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopped = true;
    await this.sending;
    await this.client?.end();
  }

  private async reconnect(): Promise<void> {
    this.client = undefined;
    while (!this.client && !this.stopped) {
      await sleep(RECONNECT_MS);
      if (this.stopped) return;
      await this.onModuleInit().catch(() => undefined);
    }
    // What this process published meanwhile was lost to the others too.
    if (!this.stopped) this.publish(Resync, null);
  }

  private async sendBatches(): Promise<void> {
    while (this.waiting.length > 0) {
      await sleep(BATCH_MS);
      const text = Buffer.from(JSON.stringify(this.waiting)).toString('base64');
      this.waiting = [];
      const count = Math.ceil(text.length / PART_LENGTH);
      const parts = Array.from({ length: count }, (_, index) => {
        const part = text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
        return `${this.origin} ${count - index - 1} ${part}`;
      });
      await this.client
        ?.query('select pg_notify($1, part) from unnest($2::text[]) part', [CHANNEL, parts])
        .catch((error: unknown) => this.resyncOthers(error));
    }
    this.sending = undefined;
  }

  /** NOTIFY also fails on a sound connection, as when the disk is full. */
  private async resyncOthers(error: unknown): Promise<void> {
    this.logger.warn(rootCause(error).message);
    await sleep(RECONNECT_MS);
    if (!this.stopped) this.waiting.unshift([Resync.name, null]);
  }

  private receive(notification: string): void {
    const [origin, partsLeft, part = ''] = notification.split(' ');
    if (origin === this.origin) return;
    this.received += part;
    if (partsLeft !== '0') return;
    const text = Buffer.from(this.received, 'base64').toString();
    this.received = '';
    for (const entry of JSON.parse(text) as Entry[]) this.entries.next(entry);
  }
}
