import { Injectable, Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { rootCause } from '../../platform/errors';
import { OutboundHttp } from '../../platform/outbound/outbound-http';
import { OwnModelSettings } from './own-model.settings';

const TEXTS_PER_REQUEST = 64;
const LONGEST_EMBEDDING = 8192;
const CACHE_BYTES = 64 * 2 ** 20;

interface Embeddings {
  data?: { index?: number; embedding?: unknown }[];
}

interface Completion {
  choices?: { finish_reason?: string; message?: { content?: unknown } }[];
}

/** The client for the company's own model. Every failure is logged and comes back as undefined. */
@Injectable()
export class OwnModel {
  private readonly logger = new Logger(OwnModel.name);
  private readonly examples = new LRUCache<string, Float32Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (embedding) => embedding.byteLength,
  });

  constructor(
    private readonly settings: OwnModelSettings,
    private readonly http: OutboundHttp,
  ) {}

  get embeds(): boolean {
    return Boolean(this.settings.MODEL_URL && this.settings.MODEL_EMBEDDINGS);
  }

  get chats(): boolean {
    return Boolean(this.settings.MODEL_URL && this.settings.MODEL_CHAT);
  }

  /** Remembers the embeddings, since each retraining asks for nearly the same texts. */
  async embedExamples(texts: string[]): Promise<Map<string, Float32Array> | undefined> {
    const known = new Map<string, Float32Array>();
    for (const text of texts) {
      const cached = this.examples.get(text);
      if (cached) known.set(text, cached);
    }
    const missing = [...new Set(texts)].filter((text) => !known.has(text));
    for (let start = 0; start < missing.length; start += TEXTS_PER_REQUEST) {
      const batch = missing.slice(start, start + TEXTS_PER_REQUEST);
      const embeddings = await this.embed(batch);
      if (!embeddings) return undefined;
      embeddings.forEach((embedding, at) => {
        known.set(batch[at] ?? '', embedding);
        this.examples.set(batch[at] ?? '', embedding);
      });
    }
    if (new Set(Array.from(known.values(), ({ length }) => length)).size === 1) return known;
    this.examples.clear();
    return undefined;
  }

  embed(input: string[]): Promise<Float32Array[] | undefined> {
    const body = { model: this.settings.MODEL_EMBEDDINGS, input };
    return this.post('embeddings', body, ({ data = [] }: Embeddings) => {
      const embeddings = data
        .toSorted((a, b) => (a.index ?? 0) - (b.index ?? 0))
        .map(({ embedding }) => Float32Array.from(embedding as number[]));
      const isSound = (embedding: Float32Array) =>
        embedding.length <= LONGEST_EMBEDDING &&
        embedding.every(Number.isFinite) &&
        embedding.some(Boolean);
      return embeddings.length === input.length && embeddings.every(isSound)
        ? embeddings
        : undefined;
    });
  }

  complete(instruction: string, material: string): Promise<string | undefined> {
    const body = {
      model: this.settings.MODEL_CHAT,
      messages: [
        { role: 'system', content: instruction },
        { role: 'user', content: material },
      ],
      temperature: 0.2,
      max_tokens: 1500,
    };
    return this.post('chat/completions', body, ({ choices }: Completion) => {
      const text = choices?.[0]?.message?.content;
      if (typeof text !== 'string' || choices?.[0]?.finish_reason === 'length') return undefined;
      // Reasoning models put their thinking first.
      return text.split('</think>').at(-1)?.trim() || undefined;
    });
  }

  private async post<Answer, Result>(
    path: string,
    body: object,
    read: (answer: Answer) => Result | undefined,
  ): Promise<Result | undefined> {
    const { MODEL_URL = '', MODEL_API_KEY, MODEL_TIMEOUT_MS } = this.settings;
    try {
      const response = await this.http.provider.fetch(
        `${MODEL_URL.replace(/(\/v1)?\/?$/, '')}/v1/${path}`,
        {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(MODEL_API_KEY && { authorization: `Bearer ${MODEL_API_KEY}` }),
          },
          body: JSON.stringify(body),
          signal: AbortSignal.timeout(MODEL_TIMEOUT_MS),
        },
      );
      const text = await response.text();
      if (!response.ok) throw new Error(`status ${response.status}`);
      const result = read(JSON.parse(text) as Answer);
      if (result === undefined) throw new Error('the answer was empty, cut off or malformed');
      return result;
    } catch (error) {
      const { name, message } = rootCause(error);
      // A parser's message would quote the answer, which may quote a customer.
      this.logger.warn(`${path}: ${name === 'SyntaxError' ? 'the answer was not JSON' : message}`);
      return undefined;
    }
  }
}
