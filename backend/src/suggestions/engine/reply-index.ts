import { highest } from '../../bot/engine/sparse';
import { CosineIndex } from './cosine-index';
import type { Context, Exchange } from './exchanges';

const PARTS = ['asked', 'lastReply', 'history', 'topic'] as const;
const SHARES = { asked: 0.15, lastReply: 0.25, history: 0.57, topic: 0.03 };

interface Origin {
  conversationId: string;
  customerId: string;
}

type PastReply = Origin & Omit<Exchange, 'context'>;

export interface Neighbour extends PastReply {
  similarity: number;
  /** The similarity of the customer's message alone, of its topic, and of the reply before it. */
  asked: number;
  topic: number;
  lastReply: number;
}

/** Finds the past replies whose context is most like a conversation's. It only grows. */
export class ReplyIndex {
  private readonly replies: PastReply[] = [];
  private readonly parts = PARTS.map((part) => ({ part, index: new CosineIndex() }));

  get size(): number {
    return this.replies.length;
  }

  add({ context, ...reply }: Exchange, origin: Origin): void {
    for (const { part, index } of this.parts) index.add(context[part]);
    this.replies.push({ ...origin, ...reply });
  }

  nearest(context: Context, count: number): Neighbour[] {
    const total = new Float32Array(this.size);
    const [asked, lastReply, , topic] = this.parts.map(({ part, index }) => {
      const cosines = index.cosines(context[part]);
      const share = SHARES[part];
      for (let row = 0; row < total.length; row++) {
        total[row] = (total[row] ?? 0) + share * (cosines[row] ?? 0);
      }
      return cosines;
    });
    return highest(total, count, 0).flatMap((row) => {
      const reply = this.replies[row];
      const scores = {
        asked: asked?.[row] ?? 0,
        lastReply: lastReply?.[row] ?? 0,
        topic: topic?.[row] ?? 0,
      };
      return reply ? { ...reply, ...scores, similarity: total[row] ?? 0 } : [];
    });
  }
}
