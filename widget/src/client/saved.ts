import type { ChatOptions } from './options';
import type { Draft, OutgoingMessage } from './state';

interface SavedValues {
  token: string;
  draft: Draft;
  outgoing: OutgoingMessage[];
}

/** What survives a reload, kept apart for each channel and signed-in customer. */
export class Saved {
  private writes: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: ChatOptions) {}

  async read<Name extends keyof SavedValues>(name: Name): Promise<SavedValues[Name] | null> {
    await this.writes;
    return this.load(name);
  }

  /** Starts from what is stored, since another tab may have written there. */
  async update<Name extends keyof SavedValues>(
    name: Name,
    change: (stored: SavedValues[Name] | null) => SavedValues[Name] | null,
  ): Promise<void> {
    this.writes = this.writes
      .then(async () => {
        const value = change(await this.load(name));
        await this.options.storage.setItem(this.key(name), JSON.stringify(value));
      })
      // With a full or forbidden store, the chat goes on in memory.
      .catch(() => undefined);
    await this.writes;
  }

  private async load<Name extends keyof SavedValues>(name: Name) {
    try {
      const stored = await this.options.storage.getItem(this.key(name));
      return JSON.parse(stored ?? 'null') as SavedValues[Name] | null;
    } catch {
      return null;
    }
  }

  private key(name: string): string {
    const { channelId, identity } = this.options;
    return `contact-center:${channelId}:${identity?.userId ?? ''}:${name}`;
  }
}
