import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

interface PeerMode {
  /** The state in each receipt; empty for no receipts. */
  receipt?: string;
  /** How receipts write the id: `x` for hex, `d` for decimal. */
  notation?: 'x' | 'd';
  /** The answers to the next submits. */
  statuses?: (number | 'silence' | 'drop')[];
  /** Leaves `enquire_link` unanswered. */
  deaf?: number;
}

export const ucs2 = (text: string) => Buffer.from(text, 'utf16le').swap16();

/** Starts carrier.pl, whose password is `secret`. */
export async function startSmppPeer() {
  const child = spawn('perl', [join(__dirname, 'carrier.pl')], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const log: any[] = [];
  const waiting: ((event: any) => void)[] = [];
  createInterface({ input: child.stdout }).on('line', (line) => {
    const event = JSON.parse(line);
    if (event.event === 'listening' || event.event === 'done') waiting.shift()(event);
    else log.push(event);
  });
  const next = () => new Promise<any>((resolve) => waiting.push(resolve));
  const order = (command: object) => {
    child.stdin.write(`${JSON.stringify(command)}\n`);
    return next();
  };
  const { port } = await Promise.race([
    next(),
    exited.then(() => Promise.reject(new Error('The SMPP peer needs libnet-smpp-perl'))),
  ]);
  const seen = (name: string) => log.filter(({ event }) => event === name);

  return {
    settings: {
      host: '127.0.0.1',
      port: port as number,
      systemId: 'test',
      password: 'secret',
      sender: '+14155550100',
      perSecond: 1000,
    },
    binds: () => seen('bind'),
    submits: () => seen('submit'),
    answers: () => seen('answer'),
    behave: (mode: PeerMode) => order({ mode }),
    dropLink: () => order({ drop: 1 }),
    /** Sends a `deliver_sm` from a number in E.164. */
    deliver: (from: string, bytes: Record<string, Buffer | string>, fields = {}) =>
      order({
        deliver: { source_addr_ton: 1, source_addr: from.slice(1), ...fields },
        bytes: Object.fromEntries(
          Object.entries(bytes).map(([name, value]) => [name, Buffer.from(value).toString('hex')]),
        ),
      }),
    async stop() {
      child.kill();
      await exited;
    },
  };
}

export type SmppPeer = Awaited<ReturnType<typeof startSmppPeer>>;
