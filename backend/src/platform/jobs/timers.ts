import { Injectable, Logger, SetMetadata, type OnModuleInit } from '@nestjs/common';
import { timer, type Subscription } from 'rxjs';
import { MINUTE } from '../clock';
import { describeError } from '../errors';
import { Handlers } from '../events/handlers';
import { Leases } from './leases';

const EVERY = Symbol('Every');
/** Otherwise a server that restarts often would never reach its hourly sweeps. */
const FIRST_RUN_WITHIN = 5 * MINUTE;

/** Marks a sweep that one server process runs at this interval. It must be safe to repeat. */
export const Every = (milliseconds: number): MethodDecorator => SetMetadata(EVERY, milliseconds);

@Injectable()
export class Timers implements OnModuleInit {
  private readonly logger = new Logger(Timers.name);
  private sweeps: { interval: number; name: string; call: () => unknown }[] = [];
  private readonly running = new Map<string, Promise<void>>();
  private timers: Subscription[] = [];

  constructor(
    private readonly handlers: Handlers,
    private readonly leases: Leases,
  ) {}

  onModuleInit(): void {
    this.sweeps = this.handlers
      .markedWith<number>(EVERY)
      .map(({ mark, name, call }) => ({ interval: mark, name, call }));
    this.leases.seek('timers', { start: () => this.start(), stop: () => this.stop() });
  }

  /** Runs every sweep now, after any run that is under way. */
  async runAll(): Promise<void> {
    for (const { name, call } of this.sweeps) {
      await this.running.get(name);
      await this.run(name, call);
    }
  }

  private start(): void {
    this.timers = this.sweeps.map(({ interval, name, call }) =>
      timer(Math.min(interval, FIRST_RUN_WITHIN), interval).subscribe(
        () => void this.run(name, call),
      ),
    );
  }

  private async stop(): Promise<void> {
    for (const ticks of this.timers) ticks.unsubscribe();
    await Promise.all(this.running.values());
  }

  private run(name: string, call: () => unknown): Promise<void> {
    const run =
      this.running.get(name) ??
      Promise.resolve()
        .then(async () => void (await call()))
        .catch((error: unknown) => this.logger.error(`${name}: ${describeError(error)}`))
        .finally(() => this.running.delete(name));
    this.running.set(name, run);
    return run;
  }
}
