import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/**
 * Runs a script's function off the event loop, one input at a time. The thread starts when it is
 * needed and ends after `idleMs` without work. The script calls `serveThread`.
 */
export class Thread<Input, Output> {
  private queue: Promise<unknown> = Promise.resolve();
  private worker?: Worker;
  private idle?: NodeJS.Timeout;

  constructor(
    private readonly script: string,
    private readonly idleMs = 0,
  ) {}

  /** Rejects if the function throws, or is still at work after `limitMs`. */
  run(input: Input, limitMs?: number): Promise<Output> {
    const output = this.queue.then(() => this.ask(input, limitMs));
    this.queue = output.catch(() => undefined);
    return output;
  }

  /** Lets the waiting work finish. */
  async close(): Promise<void> {
    await this.queue;
    await this.stop();
  }

  /** Abandons the work in hand. */
  async stop(): Promise<void> {
    const { worker } = this;
    clearTimeout(this.idle);
    this.worker = undefined;
    await worker?.terminate();
  }

  private async ask(input: Input, limitMs?: number): Promise<Output> {
    clearTimeout(this.idle);
    const execArgv = this.script.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [];
    this.worker ??= new Worker(this.script, { execArgv });
    this.worker.postMessage(input);
    try {
      const signal = limitMs === undefined ? undefined : AbortSignal.timeout(limitMs);
      const [output] = (await once(this.worker, 'message', { signal })) as [Output];
      this.idle = setTimeout(() => void this.stop(), this.idleMs);
      return output;
    } catch (error) {
      await this.stop();
      throw error;
    }
  }
}

/** The thread's side. A failure ends the thread, which `Thread.run` reports. */
export function serveThread(work: (input: never) => unknown): void {
  const answer = async (input: never) => parentPort?.postMessage(await work(input));
  parentPort?.on('message', (input) => void answer(input as never));
}
