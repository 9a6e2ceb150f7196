import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { NO_PROVIDERS } from '../channels/no-providers';
import { packagePath } from '../platform/paths';
import { eventually } from './eventually';
import { TestClient } from './test-client';

const BIN = packagePath('bin/contact-center.js');

export const newDataDir = () => join(process.env.TEST_DATA_DIR, randomUUID());

/** Runs the built command line to its end. */
export function command(environment: object, ...args: string[]) {
  const env = { PATH: process.env.PATH, ...environment };
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [BIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** The built server in a process of its own, which a test can kill. */
export class ServerProcess {
  private static readonly started: ServerProcess[] = [];
  output = '';
  port: string;
  private readonly exited: Promise<number>;

  private constructor(private readonly child: ChildProcess) {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (this.output += text));
    this.exited = once(child, 'exit').then(([code]) => code);
    ServerProcess.started.push(this);
  }

  static async start(environment: object, ...flags: string[]) {
    const env = { PATH: process.env.PATH, PORT: '0', ...NO_PROVIDERS, ...environment };
    const server = new ServerProcess(spawn(process.execPath, [BIN, 'start', ...flags], { env }));
    [, server.port] = await server.printed(/ready at http:\/\/localhost:(\d+)/);
    return server;
  }

  static stopAll() {
    return Promise.all(ServerProcess.started.splice(0).map((server) => server.stop()));
  }

  printed(pattern: RegExp) {
    return eventually(() => {
      const match = pattern.exec(this.output);
      if (!match) throw new Error(`No ${pattern} in: ${this.output}`);
      return match;
    }, 90_000);
  }

  client(token?: string) {
    return new TestClient(`http://127.0.0.1:${this.port}`, token);
  }

  stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.child.kill(signal);
    return this.exited;
  }
}
