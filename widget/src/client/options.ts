/** Both `localStorage` and React Native's AsyncStorage fit. */
export interface ChatStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
}

export interface ChatOptions {
  /** The server's address, such as `https://support.example.com`. */
  server: string;
  channelId: string;
  storage: ChatStorage;
  /** For a signed-in customer. `token` is asked whenever a fresh identity token is needed. */
  identity?: { userId: string; token(): string | Promise<string> };
  /** The customer's language tag, for the bot's fixed lines. */
  language?: string;
  /** Makes a UUID where there is no `crypto.getRandomValues`. */
  randomId?(): string;
}
