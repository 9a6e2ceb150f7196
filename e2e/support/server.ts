import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { NO_PROVIDERS } from '../../backend/dist/channels/no-providers';

export const BIN = join(__dirname, '../../bin/contact-center.js');

/** The built server with its built-in database. Its output goes to a file, which every worker can read. */
export class Server {
  private child?: ChildProcess;

  constructor(
    readonly dataDir = mkdtempSync(join(tmpdir(), 'contact-center-e2e-')),
    public url?: string,
  ) {}

  get output(): string {
    return readFileSync(join(this.dataDir, 'output.log'), 'utf8');
  }

  /** Starting again keeps the port and the data. */
  async start(environment: object = {}, ...flags: string[]): Promise<this> {
    const path = join(this.dataDir, 'output.log');
    const log = openSync(path, 'a');
    const from = statSync(path).size;
    const PORT = this.url ? new URL(this.url).port : '0';
    this.child = spawn(process.execPath, [BIN, 'start', ...flags], {
      env: {
        PATH: process.env.PATH,
        DATA_DIR: this.dataDir,
        PORT,
        RATE_LIMIT_SCALE: '1000',
        ...NO_PROVIDERS,
        ...environment,
      },
      stdio: ['ignore', log, log],
    });
    const ready = /ready at (http\S+)/;
    const fresh = () => readFileSync(path).subarray(from).toString();
    await expect.poll(fresh, { timeout: 80_000, intervals: [100] }).toMatch(ready);
    this.url = ready.exec(fresh())[1];
    return this;
  }

  /** The first match in what the server has printed or will print, such as mail. */
  async printed(pattern: RegExp): Promise<RegExpExecArray> {
    await expect.poll(() => pattern.test(this.output), `the server prints ${pattern}`).toBe(true);
    return pattern.exec(this.output);
  }

  /** For what no route offers, such as making a record older. */
  async sql(text: string, values?: unknown[]): Promise<any[]> {
    const read = (name: string) => readFileSync(join(this.dataDir, name), 'utf8');
    const port = Number(read('postgres/data/postmaster.pid').split('\n')[3]);
    const client = new Client({
      host: '127.0.0.1',
      port,
      user: 'contact_center',
      database: 'postgres',
      password: read('database-password'),
    });
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  async remove(): Promise<void> {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
