import { randomUUID } from 'node:crypto';
import type { Command, Reply } from 'rtpengine-client';
import { terminated, withoutSources } from './sdp';

export type Rtpengine = (command: Command, options: object) => Promise<Reply>;
export type Side = 'agent' | 'carrier';

const CODECS = { strip: ['all'], offer: ['PCMU', 'PCMA', 'telephone-event'] };
const TOWARDS = {
  agent: {
    'transport-protocol': 'UDP/TLS/RTP/SAVPF',
    ICE: 'force',
    'rtcp-mux': ['require'],
    SDES: ['off'],
    flags: ['generate mid', 'inject DTMF'],
  },
  carrier: {
    'transport-protocol': 'RTP/AVP',
    ICE: 'remove',
    'rtcp-mux': ['demux'],
    DTLS: 'off',
    SDES: ['off'],
    flags: ['strip extmap', 'inject DTMF'],
  },
};
const other = (side: Side): Side => (side === 'agent' ? 'carrier' : 'agent');

/** One rtpengine session between an app's WebRTC and the carrier's plain RTP. */
export class MediaBridge {
  private readonly id = randomUUID();
  private readonly descriptions: Partial<Record<Side, string>> = {};
  private describedAt = 0;
  private controls = { muted: false, held: false };

  constructor(
    private readonly rtpengine: Rtpengine,
    private readonly offerer: Side,
  ) {}

  /** Takes one side's description, and gives what to pass on to the other. */
  async describe(from: Side, sdp: string): Promise<string> {
    const isOffer = from === this.offerer;
    this.descriptions[from] = sdp;
    this.describedAt = Date.now();
    const reply = await this.send(isOffer ? 'offer' : 'answer', this.offerer, {
      ...TOWARDS[other(from)],
      ...(isOffer ? { codec: CODECS } : { 'to-tag': from }),
      replace: ['origin', 'session-connection'],
      sdp: terminated(sdp),
    });
    return withoutSources(reply.sdp ?? '');
  }

  /** The carrier may have moved its audio in mid-call. */
  async redirect(sdp: string): Promise<void> {
    const { agent, carrier } = this.descriptions;
    if (sdp === carrier) return;
    await this.describe('carrier', sdp);
    if (this.offerer === 'carrier' && agent) await this.describe('agent', agent);
  }

  async control(wanted: { muted: boolean; held: boolean }, musicFile: string): Promise<void> {
    const { muted, held } = this.controls;
    this.controls = wanted;
    if (wanted.muted !== muted)
      await this.send(wanted.muted ? 'silenceMedia' : 'unsilenceMedia', 'agent');
    if (wanted.held === held) return;
    for (const side of ['agent', 'carrier'] as const) {
      await this.send(wanted.held ? 'blockMedia' : 'unblockMedia', side);
    }
    if (wanted.held)
      await this.send('playMedia', 'carrier', { file: musicFile, 'repeat-times': 1000 });
    else await this.send('stopMedia', 'carrier');
  }

  async press(key: string): Promise<void> {
    await this.send('playDTMF', 'agent', { code: key, duration: 160 });
  }

  /** How long since the agent's app last sent anything; one that vanishes says no goodbye. */
  async agentSilentFor(): Promise<number> {
    const { tags } = await this.rtpengine('query', { 'call-id': this.id });
    const streams = tags?.agent?.medias?.flatMap(({ streams = [] }) => streams) ?? [];
    return (
      Date.now() -
      Math.max(this.describedAt, ...streams.map((stream) => stream['last packet'] * 1000))
    );
  }

  async close(): Promise<void> {
    await this.rtpengine('delete', { 'call-id': this.id }).catch(() => undefined);
  }

  private send(command: Command, side: Side, options: object = {}): Promise<Reply> {
    return this.rtpengine(command, { 'call-id': this.id, 'from-tag': side, ...options });
  }
}
