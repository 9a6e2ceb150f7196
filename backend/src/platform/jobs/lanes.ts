import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../clock';

const RETURNS_PER_SECOND = 50;

/** One provider's share of a process: so many tasks at once, and so many sends a second. */
export class Lane {
  private running = 0;
  private readonly waiting: (() => void)[] = [];
  private nextSendAt = 0;
  private lastReturnAt = 0;

  constructor(private readonly width: number) {}

  get load(): number {
    return this.running + this.waiting.length;
  }

  get isFull(): boolean {
    return this.running === this.width;
  }

  async run<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.running < this.width) this.running++;
    else await new Promise<void>((resolve) => this.waiting.push(resolve));
    try {
      return await task();
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.running--;
    }
  }

  /** When a task that found the lane full should come back, so that a long line does not spin. */
  nextReturnInMs(): number {
    const now = performance.now();
    this.lastReturnAt = Math.max(now + SECOND, this.lastReturnAt + SECOND / RETURNS_PER_SECOND);
    return this.lastReturnAt - now;
  }

  async pace(perSecond: number | undefined): Promise<void> {
    if (!perSecond) return;
    const now = performance.now();
    const turn = Math.max(now, this.nextSendAt);
    this.nextSendAt = turn + SECOND / perSecond;
    if (turn > now) await sleep(turn - now);
  }
}

export class Lanes {
  private readonly lanes = new Map<string, Lane>();

  constructor(private readonly width: number) {}

  of(id: string): Lane {
    const lane = this.lanes.get(id) ?? new Lane(this.width);
    this.lanes.set(id, lane);
    return lane;
  }
}
