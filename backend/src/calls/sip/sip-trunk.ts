import type { CallFailure } from '@contact-center/contract/calls';
import { Logger } from '@nestjs/common';
import { Client } from 'rtpengine-client';
import {
  Inviter,
  Registerer,
  SessionState,
  UserAgent,
  type Invitation,
  type URI,
  type UserAgentOptions,
} from 'sip.js';
import { WebSocket } from 'ws';
import { SECOND } from '../../platform/clock';
import { newId } from '../../platform/database/columns';
import { rootCause } from '../../platform/errors';
import type { TelephonyCommand, TelephonyReports, TrunkLine } from '../telephony';
import type { Rtpengine } from './media-bridge';
import { SipCall } from './sip-call';
import { DIALLED_HEADER, SWITCHBOARD_URI } from './telephony.settings';

const CHECK_MS = 2 * SECOND;
/** Long enough for an app that was reloaded to rejoin. */
const AGENT_GONE_MS = 30 * SECOND;

export interface TrunkHost {
  port: number;
  musicFile: string;
  reports: TelephonyReports;
  line(id: string): Promise<TrunkLine | undefined>;
  /** False if no line takes calls to this number. */
  incoming(call: { id: string; dialled: string; caller: string; sdp: string }): Promise<boolean>;
}

function uriOf(text: string): URI {
  const uri = UserAgent.makeURI(text);
  if (!uri) throw new Error(`${text} is not a SIP address`);
  return uri;
}

/** The real telephony: SIP through Kamailio, with the audio bridged by rtpengine. */
export class SipTrunk {
  private readonly logger = new Logger(SipTrunk.name);
  private readonly calls = new Map<string, SipCall>();
  /** A user agent holds one set of credentials, so each line dials through its own. */
  private readonly diallers = new Map<string, UserAgent>();
  private readonly client = new Client({
    localAddress: '127.0.0.1',
    timeout: 3 * SECOND,
    rejectOnError: true,
  });
  private readonly rtpengine: Rtpengine = (command, options) =>
    this.client[command](this.host.port, '127.0.0.1', options);
  private readonly listener: UserAgent;
  private readonly registerer: Registerer;
  private readonly timer = setInterval(() => void this.check(), CHECK_MS);

  constructor(private readonly host: TrunkHost) {
    // SIP.js is written for browsers.
    Object.assign(globalThis, { WebSocket });
    this.client.on('error', (error) => this.warn(error));
    this.listener = this.userAgent({
      uri: uriOf(SWITCHBOARD_URI),
      sendInitialProvisionalResponse: false,
      noAnswerTimeout: 600,
      delegate: { onInvite: (invitation) => void this.receive(invitation) },
    });
    this.registerer = new Registerer(this.listener, { expires: 120 });
    void this.check();
  }

  perform(command: TelephonyCommand): void {
    const { callId } = command;
    if (command.action === 'dial')
      this.calls.set(callId, new SipCall(callId, 'agent', this.rtpengine, this.host.reports));
    const call = this.calls.get(callId);
    void call
      ?.inOrder(() => this.run(call, command))
      .catch((error: unknown) => {
        this.warn(error);
        if (['dial', 'answer', 'join'].includes(command.action)) this.end(callId, 'trunk_down');
      });
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await Promise.allSettled([...this.calls.values()].map((call) => call.hangUp()));
    await Promise.allSettled(
      [this.listener, ...this.diallers.values()].map((agent) => agent.transport.dispose()),
    );
    this.client.close();
  }

  private async run(call: SipCall, command: TelephonyCommand): Promise<void> {
    switch (command.action) {
      case 'dial':
        return call.dial(
          await this.inviter(command.lineId, command.number),
          command.sdp ?? '',
          (failure) => this.end(call.id, failure),
        );
      case 'answer':
        return call.answer(command.sdp ?? '');
      case 'join':
        return call.join(command.sdp ?? '');
      case 'control':
        return call.bridge.control(command, this.host.musicFile);
      case 'press':
        return call.bridge.press(command.key);
      case 'hangUp':
        return this.calls.delete(call.id) ? call.hangUp() : undefined;
    }
  }

  private async inviter(lineId: string, number: string): Promise<Inviter> {
    const line = await this.host.line(lineId);
    if (!line) throw new Error('The line has no trunk');
    const { host, port, username, password } = line.trunk;
    const key = JSON.stringify(line);
    const agent =
      this.diallers.get(key) ??
      this.userAgent({
        uri: uriOf(`sip:${line.number}@${host}`),
        authorizationUsername: username ?? undefined,
        authorizationPassword: password ?? undefined,
      });
    this.diallers.set(key, agent);
    await agent.start().then(() => agent.reconnect());
    return new Inviter(agent, uriOf(`sip:${number}@${host}${port ? `:${port}` : ''}`), {
      earlyMedia: true,
    });
  }

  private async receive(invitation: Invitation): Promise<void> {
    const id = newId();
    const call = new SipCall(id, 'carrier', this.rtpengine, this.host.reports);
    this.calls.set(id, call);
    const dialled = invitation.request.getHeader(DIALLED_HEADER) ?? '';
    const caller = invitation.request.from.uri.user ?? '';
    const isTaken = await call
      .inOrder(async () => {
        // In order, so that a caller who gives up at once is reported only after the call exists.
        const sdp = await call.ring(
          invitation,
          () => void call.inOrder(() => Promise.resolve(this.end(id))),
        );
        return this.host.incoming({ id, dialled, caller, sdp });
      })
      .catch((error: unknown) => this.warn(error));
    if (!isTaken) this.perform({ callId: id, action: 'hangUp' });
  }

  private end(callId: string, failure?: CallFailure): void {
    this.perform({ callId, action: 'hangUp' });
    this.host.reports.ended(callId, failure).catch((error: unknown) => this.warn(error));
  }

  /** Finds Kamailio again after it restarts, and ends calls whose audio is gone. */
  private async check(): Promise<void> {
    if (!this.listener.isConnected()) {
      await this.listener
        .start()
        .then(() => this.listener.reconnect())
        .then(() => this.registerer.register())
        .catch(() => undefined);
    }
    for (const call of this.calls.values()) {
      if (call.session?.state !== SessionState.Established) continue;
      const silence = await call.inOrder(() => call.bridge.agentSilentFor()).catch(() => Infinity);
      if (silence > AGENT_GONE_MS && this.calls.has(call.id)) this.end(call.id, 'audio_lost');
    }
  }

  private userAgent(options: UserAgentOptions): UserAgent {
    return new UserAgent({
      ...options,
      userAgentString: 'Contact Center',
      logBuiltinEnabled: false,
      transportOptions: { server: `ws://127.0.0.1:${this.host.port}`, traceSip: false },
      sessionDescriptionHandlerFactory: (session) => session.data as SipCall,
    });
  }

  private warn(error: unknown): void {
    this.logger.warn(rootCause(error).message);
  }
}
