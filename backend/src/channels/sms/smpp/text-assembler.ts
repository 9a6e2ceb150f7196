import { randomUUID } from 'node:crypto';
import type { ChannelMemory } from '../../adapter/adapter';
import type { Alphabet } from '../sms-settings';
import type { SmsPiece } from './deliveries';
import { decodeSms } from './smpp-text';

export interface InboundText {
  /** Ours, as SMPP gives none; a copy that the carrier sends again gets the same. */
  id: string;
  from: string;
  text: string;
}

interface Assembly {
  id: string;
  from: string;
  reference: number;
  coding: number;
  /** In base64, with null for those still to come. */
  parts: (string | null)[];
  startedAt: number;
}

const MEMORY_KEY = 'inbound';
const PATIENCE_MS = 5 * 60_000;
const GAP = '[…]';

/**
 * Joins the parts of long texts, and tells a carrier's second copy from a customer who says the
 * same thing twice: a text is remembered until we know that the carrier got our acknowledgement.
 * One assembler serves one bind, one piece at a time; its memory outlives the process.
 */
export class TextAssembler {
  private readonly acknowledged = new Set<string>();

  constructor(
    private readonly memory: ChannelMemory,
    private readonly alphabet: Alphabet,
    private readonly now: () => Date,
  ) {}

  /** Stores the piece, and gives its text if that is now whole. */
  async add(piece: SmsPiece): Promise<InboundText | undefined> {
    const { from, reference, coding, total, position } = piece;
    const part = piece.bytes.toString('base64');
    const fits = (assembly: Assembly) =>
      !this.acknowledged.has(assembly.id) &&
      assembly.from === from &&
      assembly.reference === reference &&
      assembly.parts.length === total &&
      (assembly.parts[position - 1] ?? part) === part;
    const assemblies = await this.memory.update<Assembly[]>(MEMORY_KEY, (known = []) => {
      const assembly = known.find(fits) ?? {
        id: randomUUID(),
        from,
        reference,
        coding,
        parts: Array<string | null>(total).fill(null),
        startedAt: this.now().getTime(),
      };
      const parts = assembly.parts.with(position - 1, part);
      return [{ ...assembly, parts }, ...known.filter((other) => other !== assembly)];
    });
    const [latest] = assemblies;
    return latest && !latest.parts.includes(null) ? this.textOf(latest) : undefined;
  }

  markAcknowledged(id: string): void {
    this.acknowledged.add(id);
  }

  async forget(id: string): Promise<void> {
    await this.memory.update<Assembly[]>(MEMORY_KEY, (known = []) =>
      known.filter((assembly) => assembly.id !== id),
    );
    this.acknowledged.delete(id);
  }

  /** Texts that have waited long enough, with their missing parts marked. */
  async overdue(): Promise<InboundText[]> {
    const known = (await this.memory.read<Assembly[]>(MEMORY_KEY)) ?? [];
    return known
      .filter(({ startedAt }) => this.now().getTime() - startedAt > PATIENCE_MS)
      .reverse()
      .map((assembly) => this.textOf(assembly));
  }

  private textOf({ id, from, coding, parts }: Assembly): InboundText {
    // Neighbours are decoded together, since some phones cut a character in two.
    const runs: Buffer[][] = [[]];
    for (const part of parts) {
      if (part === null) runs.push([]);
      else runs.at(-1)?.push(Buffer.from(part, 'base64'));
    }
    const text = runs.map((run) => decodeSms(Buffer.concat(run), coding, this.alphabet)).join(GAP);
    return { id, from, text };
  }
}
