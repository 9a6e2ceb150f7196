import { highest } from '../../bot/engine/sparse';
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
  private readonly postings = new Map<number, number[]>();
  private norms = PARTS.map(() => new Float32Array(0));
  private normedAt = 0;
  private readonly contexts: Int32Array[] = [];

  get size(): number {
    return this.replies.length;
  }

  add({ context, ...reply }: Exchange, origin: Origin): void {
    const hashes = PARTS.flatMap((part) => context[part]);
    for (const hash of hashes) {
      const posting = this.postings.get(hash);
      if (posting) posting.push(this.size);
      else this.postings.set(hash, [this.size]);
    }
    this.contexts.push(Int32Array.from(hashes));
    this.replies.push({ ...origin, ...reply });
  }

  nearest(context: Context, count: number): Neighbour[] {
    this.updateNorms();
    const total = new Float32Array(this.size);
    const [asked, lastReply, , topic] = PARTS.map((part, at) => {
      const cosines = this.cosines(context[part], this.norms[at] ?? total);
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

  /** The square of the feature's IDF. */
  private weightOf(hash: number): number {
    const uses = this.postings.get(hash)?.length ?? 0;
    return (Math.log((1 + this.size) / (1 + uses)) + 1) ** 2;
  }

  private cosines(hashes: number[], norms: Float32Array): Float32Array {
    const sums = new Float32Array(this.size);
    let squares = 0;
    for (const hash of hashes) {
      const weight = this.weightOf(hash);
      squares += weight;
      for (const row of this.postings.get(hash) ?? []) sums[row] = (sums[row] ?? 0) + weight;
    }
    const norm = Math.sqrt(squares) || 1;
    for (let row = 0; row < sums.length; row++) {
      sums[row] = (sums[row] ?? 0) / norm / (norms[row] || 1);
    }
    return sums;
  }

  /** IDF drifts as replies arrive, so all norms are redone after a quarter's growth. */
  private updateNorms(): void {
    const known = this.norms[0]?.length ?? 0;
    if (known === this.size) return;
    const from = this.size > this.normedAt * 1.25 ? 0 : known;
    if (from === 0) this.normedAt = this.size;
    this.norms = this.norms.map((old) => {
      const grown = new Float32Array(this.size);
      grown.set(old);
      return grown;
    });
    for (let row = from; row < this.size; row++) {
      const squares = PARTS.map(() => 0);
      for (const hash of this.contexts[row] ?? []) {
        squares[hash & 3] = (squares[hash & 3] ?? 0) + this.weightOf(hash);
      }
      this.norms.forEach((norms, part) => (norms[row] = Math.sqrt(squares[part] ?? 0)));
    }
  }
}
