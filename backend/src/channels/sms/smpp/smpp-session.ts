import { connect as connectPlain, isIP, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { errors, filters, PDU, Session } from 'smpp';
import { ChannelError } from '../../adapter/channel-error';
import type { SmsSettings } from '../sms-settings';
import { carrierRefusal } from './smpp-errors';

// The library reads every default-alphabet text as GSM, and each part of a long one by itself,
// which breaks a character cut in two. We take the bytes instead.
filters.message.decode = (bytes) => bytes;

export interface SmppTiming {
  answerMs: number;
  keepAliveMs: number;
}
const TIMING: SmppTiming = { answerMs: 20_000, keepAliveMs: 30_000 };
const UNBIND_MS = 1000;
const SMPP_3_4 = 0x34;

export interface SmppListener {
  /** Call `answer` once it is stored, or with false to have the carrier send it again. */
  delivered(pdu: PDU, answer: (stored: boolean) => void): void;
  lost(error: ChannelError): void;
}

/** One bound connection to a carrier. Every request ends: in an answer, a time-out or the loss. */
export class SmppSession {
  private readonly session: Session;
  private readonly waiting = new Map<number, (answer?: PDU) => void>();
  private keepAlive?: NodeJS.Timeout;
  private bound = false;
  private ending?: string;

  constructor(
    private readonly socket: Socket,
    private readonly listener: SmppListener,
    private readonly timing = TIMING,
  ) {
    this.session = new Session({ socket: socket.setNoDelay() });
    this.session.on('pdu', (pdu: PDU) => this.read(pdu));
    this.session.on('error', (error: Error) => this.end(error.message));
    this.session.on('close', () => this.end('the carrier closed the link'));
  }

  /** `address` is the checked IP address of the settings' host. */
  static dial({ host, port, tls }: SmsSettings, address: string): Socket {
    return tls
      ? connectTls({ host: address, port, servername: isIP(host) ? undefined : host })
      : connectPlain({ host: address, port });
  }

  get isOpen(): boolean {
    return this.ending === undefined;
  }

  async bind({ systemId, password, systemType = '' }: SmsSettings): Promise<void> {
    const answer = await this.request('bind_transceiver', {
      system_id: systemId,
      password,
      system_type: systemType,
      interface_version: SMPP_3_4,
    });
    if (answer?.command_status !== 0) {
      this.end('the bind was refused');
      throw answer ? carrierRefusal(answer.command_status) : this.unavailable();
    }
    if (!this.isOpen) throw this.unavailable();
    this.bound = true;
    this.keepAlive = setInterval(() => void this.ping(), this.timing.keepAliveMs).unref();
  }

  /** Gives the carrier's id for the message. */
  async submit(fields: object): Promise<string> {
    if (!this.isOpen) throw this.unavailable();
    const answer = await this.request('submit_sm', fields);
    if (!answer) throw new ChannelError('unknown', 'timedOut', this.ending);
    if (answer.command_status === errors.ESME_RINVBNDSTS) this.end('the carrier forgot the bind');
    if (answer.command_status !== 0) throw carrierRefusal(answer.command_status);
    return answer.message_id ?? '';
  }

  /** True once the carrier has answered, which proves that it has read all that we sent before. */
  async ping(): Promise<boolean> {
    return (await this.request('enquire_link')) !== undefined;
  }

  async close(): Promise<void> {
    this.bound = false;
    await this.request('unbind', {}, UNBIND_MS);
    this.end('the link was closed');
  }

  private request(command: string, fields = {}, timeoutMs = this.timing.answerMs) {
    return new Promise<PDU | undefined>((resolve) => {
      const pdu = new PDU(command, fields);
      if (!this.isOpen || !this.session.send(pdu)) return resolve(undefined);
      const timer = setTimeout(() => this.end('the carrier did not answer'), timeoutMs);
      this.waiting.set(pdu.sequence_number, (answer) => {
        clearTimeout(timer);
        this.waiting.delete(pdu.sequence_number);
        resolve(answer);
      });
    });
  }

  private read(pdu: PDU): void {
    const answer = (status = 0) => this.session.send(pdu.response({ command_status: status }));
    if (pdu.isResponse()) {
      this.waiting.get(pdu.sequence_number)?.(pdu);
    } else if (pdu.command === 'deliver_sm' || pdu.command === 'data_sm') {
      this.listener.delivered(pdu, (stored) => answer(stored ? 0 : errors.ESME_RX_T_APPN));
    } else if (pdu.command === 'enquire_link') {
      answer();
    } else if (pdu.command === 'unbind') {
      answer();
      this.end('the carrier ended the bind');
    } else if (pdu.command === 'unknown') {
      answer(errors.ESME_RINVCMDID);
    }
  }

  private end(reason: string): void {
    if (!this.isOpen) return;
    this.ending = reason;
    clearInterval(this.keepAlive);
    this.socket.destroy();
    for (const settle of this.waiting.values()) settle();
    if (this.bound) this.listener.lost(this.unavailable());
  }

  private unavailable(): ChannelError {
    return new ChannelError('retry', 'unavailable', this.ending);
  }
}
