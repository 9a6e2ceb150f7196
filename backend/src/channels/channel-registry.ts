import { Injectable } from '@nestjs/common';
import type { ChannelAdapter } from './adapter/adapter';
import { WEBHOOK_ADAPTERS } from './webhook-adapters';

@Injectable()
export class ChannelRegistry {
  private readonly adapters = new Map<string, ChannelAdapter>(
    WEBHOOK_ADAPTERS.map((adapter) => [adapter.type, adapter]),
  );

  /** For an adapter that needs services; its module calls this from `onModuleInit`. */
  register(adapter: ChannelAdapter): void {
    this.adapters.set(adapter.type, adapter);
  }

  /** The type `voice` has none. */
  of({ type }: { type: string }): ChannelAdapter | undefined {
    return this.adapters.get(type);
  }

  /** False where customers read from this server. */
  hasProvider(channel: { type: string }): boolean {
    const adapter = this.of(channel);
    return adapter?.send !== undefined || adapter?.connect !== undefined;
  }

  all(): ChannelAdapter[] {
    return [...this.adapters.values()];
  }
}
