import { setTimeout as sleep } from 'node:timers/promises';

/** One channel's share of a process: so many tasks at once, and so many sends a second. */
class Lane {
  private running = 0;
  private readonly waiting: (() => void)[] = [];
  private nextSendAt = 0;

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

  async pace(perSecond: number | undefined): Promise<void> {
    if (!perSecond) return;
    const now = performance.now();
    const turn = Math.max(now, this.nextSendAt);
    this.nextSendAt = turn + 1000 / perSecond;
    if (turn > now) await sleep(turn - now);
  }
}

export class Lanes {
  private readonly lanes = new Map<string, Lane>();

  constructor(private readonly width: number) {}

  of(channelId: string): Lane {
    const lane = this.lanes.get(channelId) ?? new Lane(this.width);
    this.lanes.set(channelId, lane);
    return lane;
  }
}
