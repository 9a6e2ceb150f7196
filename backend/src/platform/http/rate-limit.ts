import { Throttle, type ThrottlerModuleOptions, type ThrottlerStorage } from '@nestjs/throttler';
import type { Request } from 'express';
import { LRUCache } from 'lru-cache';
import { accessOf } from '../access/decorators';
import { MINUTE, SECOND } from '../clock';

const DEFAULT_PER_MINUTE = 6000;

const trackers = {
  address: (request: object) => (request as Request).ip ?? '',
  token: (request: object) => (request as Request).headers.authorization ?? '',
};

/**
 * Requests a minute on this route. An employee's route counts by token and a public one by
 * address, unless `by` says otherwise. Verified webhooks take `@SkipThrottle()` instead.
 */
export const RateLimit = (perMinute: number, by?: keyof typeof trackers) =>
  Throttle({ default: { limit: perMinute, getTracker: by && trackers[by] } });

/** Fixed windows: the library's own storage keeps a timer per hit, and slows as they pile up. */
class WindowCounter implements ThrottlerStorage {
  private readonly windows = new LRUCache<string, { hits: number; endsAt: number }>({
    max: 100_000,
    ttl: MINUTE,
    ttlAutopurge: true,
  });

  constructor(private readonly scale: number) {}

  increment(key: string, ttl: number, limit: number) {
    const now = performance.now();
    let window = this.windows.get(key);
    if (!window || window.endsAt <= now) {
      this.windows.set(key, (window = { hits: 0, endsAt: now + ttl }));
    }
    const secondsLeft = Math.ceil((window.endsAt - now) / SECOND);
    return Promise.resolve({
      totalHits: ++window.hits,
      isBlocked: window.hits > Math.ceil(limit * this.scale),
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    });
  }
}

export function throttlerOptions(scale: number): ThrottlerModuleOptions {
  return {
    throttlers: [{ limit: DEFAULT_PER_MINUTE, ttl: MINUTE, setHeaders: false }],
    storage: new WindowCounter(scale),
    getTracker: (request, context) =>
      trackers[accessOf(context) === 'public' ? 'address' : 'token'](request),
    generateKey: (context, tracker) =>
      `${context.getClass().name}.${context.getHandler().name} ${tracker.slice(-64)}`,
    errorMessage: 'Too many requests; wait a minute and try again',
  };
}
