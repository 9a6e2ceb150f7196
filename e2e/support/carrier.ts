/** A carrier on loopback: sipp speaks its SIP, and a UDP socket is the customer's phone. */
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const CUSTOMER_HZ = 1000;
export const TRUNK = { host: '127.0.0.1', username: 'acme', password: 'secret' };

const toLinear = (byte: number) => ((((~byte & 15) << 3) + 132) << ((~byte >> 4) & 7)) - 132;
const MU_LAW = Array.from({ length: 256 }, (_, byte) => (byte & 128 ? 1 : -1) * toLinear(byte));
const toMuLaw = (sample: number) =>
  MU_LAW.reduce(
    (best, value, byte) =>
      Math.abs(value - sample) < Math.abs((MU_LAW[best] ?? 0) - sample) ? byte : best,
    0,
  );
const TONE = Buffer.from(
  Array.from({ length: 160 }, (_, n) =>
    toMuLaw(8000 * Math.sin((2 * Math.PI * CUSTOMER_HZ * n) / 8000)),
  ),
);

/** Hums one tone, and tells what it hears. */
export class CustomerPhone {
  private readonly socket = createSocket('udp4');
  private heard: { at: number; samples: number[] }[] = [];
  private peer?: RemoteInfo;
  private sent = 0;
  private timer?: NodeJS.Timeout;
  readonly keys = new Set<number>();

  async open(): Promise<number> {
    this.socket.on('message', (packet, peer) => {
      const payloadType = packet.readUInt8(1) & 127;
      if (payloadType >= 96) this.keys.add(packet.readUInt8(12));
      if (payloadType !== 0) return;
      this.peer = peer;
      this.heard = [
        ...this.heard.slice(-9),
        { at: Date.now(), samples: [...packet.subarray(12)].map((byte) => MU_LAW[byte] ?? 0) },
      ];
    });
    await once(this.socket.bind(0, '127.0.0.1'), 'listening');
    this.timer = setInterval(() => this.hum(), 20);
    return this.socket.address().port;
  }

  /** The pitch of the last fifth of a second, to 50 Hz; 0 for silence. */
  pitch(): number {
    const samples = this.heard
      .filter(({ at }) => at > Date.now() - 1000)
      .flatMap(({ samples }) => samples);
    if (samples.every((sample) => Math.abs(sample) < 300)) return 0;
    const crossings = samples.filter(
      (sample, n) => sample >= 0 && (samples[n - 1] ?? 0) < 0,
    ).length;
    return Math.round((crossings * 8000) / samples.length / 50) * 50;
  }

  close(): void {
    clearInterval(this.timer);
    this.socket.close();
  }

  private hum(): void {
    if (!this.peer) return;
    const header = Buffer.from([0x80, 0, 0, 0, 0, 0, 0, 0, 1, 2, 3, 4]);
    header.writeUInt16BE(this.sent % 65536, 2);
    header.writeUInt32BE(160 * this.sent++, 4);
    this.socket.send(Buffer.concat([header, TONE]), this.peer.port, this.peer.address);
  }
}

const sdp = (port: number | string) => `Content-Type: application/sdp
Content-Length: [len]

v=0
o=carrier 1 1 IN IP4 127.0.0.1
s=-
c=IN IP4 127.0.0.1
t=0 0
m=audio ${port} RTP/AVP 0 101
a=rtpmap:0 PCMU/8000
a=rtpmap:101 telephone-event/8000`;

const EMPTY = 'Content-Length: 0';
const send = (message: string, attributes = '') =>
  `<send ${attributes}><![CDATA[\n${message}\n]]></send>`;
const reply = (status: string, rest = EMPTY, tag = '', attributes = '') =>
  send(
    `SIP/2.0 ${status}\n[last_Via:]\n[last_Record-Route:]\n[last_From:]\n[last_To:]${tag}\n[last_Call-ID:]\n[last_CSeq:]\nContact: <sip:carrier@[local_ip]:[local_port]>\n${rest}`,
    attributes,
  );

/** Takes any number of re-INVITEs, until the BYE. */
const untilHangUp = (port: number | string) => `<label id="talking"/>
<recv request="BYE" optional="true" next="over"/>
<recv request="INVITE"/>${reply('200 OK', sdp(port))}<recv request="ACK" next="talking"/>
<label id="over"/>${reply('200 OK')}`;

const TAG = ';tag=carrier[call_number]';

/** Asks for the trunk's password, and then picks up. */
export const answering = (port: number | string) => `<recv request="INVITE"/>
${reply('401 Unauthorized', `WWW-Authenticate: Digest realm="carrier", nonce="1a2b3c"\n${EMPTY}`, TAG)}<recv request="ACK"/>
<recv request="INVITE"><action><verifyauth assign_to="known" username="${TRUNK.username}" password="${TRUNK.password}"/></action></recv>
<nop test="known" next="ringing"/>${reply('403 Forbidden', EMPTY, TAG)}<recv request="ACK" next="end"/>
<label id="ringing"/>${reply('180 Ringing', EMPTY, TAG)}${reply('200 OK', sdp(port), TAG)}<recv request="ACK"/>
${untilHangUp(port)}<label id="end"/>`;

export const busy = `<recv request="INVITE"/>${reply('486 Busy Here', EMPTY, TAG)}<recv request="ACK"/>`;

export function calling(from: string, to: string, port: number) {
  const headers = (
    tag: string,
    sequence: string,
  ) => `Via: SIP/2.0/UDP [local_ip]:[local_port];branch=[branch]
From: <sip:${from}@[local_ip]>${TAG}\nTo: <sip:${to}@[remote_ip]>${tag}\nCall-ID: [call_id]\nCSeq: ${sequence}
Contact: <sip:carrier@[local_ip]:[local_port]>\nMax-Forwards: 70`;
  return `${send(`INVITE sip:${to}@[remote_ip]:[remote_port] SIP/2.0\n${headers('', '1 INVITE')}\n${sdp(port)}`)}
<recv response="100" optional="true"/><recv response="180" optional="true"/><recv response="200" rrs="true"/>
${send(`ACK [next_url] SIP/2.0\n${headers('[peer_tag_param]', '1 ACK')}\n[routes]\n${EMPTY}`)}${untilHangUp(port)}`;
}

/** Runs a scenario for one call; `ended` gives sipp's exit code, 0 if the call went as written. */
export function sipp(folder: string, scenario: string, ...args: (string | number)[]) {
  const file = join(folder, `scenario-${randomInt(1e9)}.xml`);
  writeFileSync(file, `<?xml version="1.0"?><scenario name="carrier">${scenario}</scenario>`);
  const flags = [
    '-sf',
    file,
    '-i',
    '127.0.0.1',
    '-ci',
    '127.0.0.1',
    '-nostdin',
    '-m',
    '1',
    ...args.map(String),
  ];
  const child = spawn('sipp', flags, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  return { ended: once(child, 'exit').then(([code]) => code), stop: () => child.kill('SIGKILL') };
}
