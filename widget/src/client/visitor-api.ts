import type { Attachment } from '@contact-center/contract/files';
import type { ChatConfig, VisitorToken } from '@contact-center/contract/visitor-chat';
import { ChatError } from './chat-error';
import { sendFile, sendJson, type HttpRequest } from './http';
import type { ChatOptions } from './options';
import type { Saved } from './saved';

/** The visitor API. A visitor is made on first need, so that a page view leaves no record. */
export class VisitorApi {
  private readonly base: string;
  private current: string | null = null;
  private making: Promise<string> | null = null;

  constructor(
    private readonly options: ChatOptions,
    private readonly saved: Saved,
  ) {
    this.base = `${options.server}/api/widget`;
  }

  config(): Promise<ChatConfig> {
    return sendJson({ method: 'GET', url: `${this.base}/channels/${this.options.channelId}` });
  }

  /** The token of a visitor who may have a history, without making a new one. */
  async knownToken(): Promise<string | null> {
    if (this.options.identity) return this.token();
    return (this.current ??= await this.saved.read('token'));
  }

  call<Answer>(method: HttpRequest['method'], path: string, body?: object): Promise<Answer> {
    return this.withToken((token) => sendJson({ method, url: this.base + path, token, body }));
  }

  upload(file: Blob, name: string, onProgress?: (share: number) => void): Promise<Attachment> {
    const url = `${this.base}/files?name=${encodeURIComponent(name)}`;
    return this.withToken((token) => sendFile({ url, token, file }, onProgress));
  }

  private async withToken<Answer>(request: (token: string) => Promise<Answer>): Promise<Answer> {
    const token = await this.token();
    try {
      return await request(token);
    } catch (error) {
      if (!(error instanceof ChatError && error.status === 401)) throw error;
      if (this.current === token) this.current = null;
      await this.saved.update('token', (stored) => (stored === token ? null : stored));
      return request(await this.token());
    }
  }

  private async token(): Promise<string> {
    if (this.current) return this.current;
    this.making ??= this.makeVisitor().finally(() => (this.making = null));
    return (this.current = await this.making);
  }

  private async makeVisitor(): Promise<string> {
    const { channelId, identity } = this.options;
    const stored = identity ? null : await this.saved.read('token');
    if (stored) return stored;
    let { token } = await sendJson<VisitorToken>({
      method: 'POST',
      url: `${this.base}/visitors`,
      body: { channelId, identityToken: await identity?.token() },
    });
    // A signed-in customer's token is never stored, so that signing out leaves no way in.
    if (!identity) await this.saved.update('token', (otherTabs) => (token = otherTabs ?? token));
    return token;
  }
}
