/** Runs one task per key at a time; calls made meanwhile share one further run. */
export class SingleFlight {
  private readonly running = new Map<string, Promise<void>>();
  private readonly waiting = new Map<string, Promise<void>>();

  run(key: string, task: () => Promise<void>): Promise<void> {
    const running = this.running.get(key);
    if (!running) {
      const started = task().finally(() => this.running.delete(key));
      this.running.set(key, started);
      return started;
    }
    const again = () => {
      this.waiting.delete(key);
      return this.run(key, task);
    };
    const next = this.waiting.get(key) ?? running.then(again, again);
    this.waiting.set(key, next);
    return next;
  }
}
