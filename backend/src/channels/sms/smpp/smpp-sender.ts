import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ChannelError } from '../../adapter/channel-error';
import type { SmsSettings } from '../sms-settings';
import { plainMessageId } from './deliveries';
import type { SmppSession } from './smpp-session';
import { submissionsFor } from './submissions';

const THROTTLED_PAUSE_MS = 1000;
const THROTTLED_TRIES = 5;

/** Sends texts over one session, within the contract's rate and window. */
export class SmppSender {
  private reference = randomInt(256);
  private nextTurnAt = 0;
  private sending = 0;
  private readonly queue: (() => void)[] = [];

  constructor(
    private readonly session: SmppSession,
    private readonly settings: SmsSettings,
  ) {}

  /**
   * Gives the carrier's id of each part. `claim` runs at the last moment before anything leaves;
   * if it gives false, nothing does, and there are no ids.
   */
  async send(to: string, text: string, claim?: () => Promise<boolean>): Promise<string[]> {
    const reference = this.reference++ % 256;
    const submissions = submissionsFor({ to, text, reference }, this.settings);
    const ids: string[] = [];
    await this.enterWindow();
    try {
      for (const fields of submissions) {
        await this.awaitTurn();
        if (ids.length === 0 && claim && !(await claim())) break;
        ids.push(plainMessageId(await this.submit(fields)));
      }
      return ids;
    } catch (error) {
      // Trying again would repeat the parts that have gone.
      const isHalfSent = ids.length > 0 && error instanceof ChannelError && error.kind === 'retry';
      throw isHalfSent ? new ChannelError('unknown', 'timedOut', error.detail) : error;
    } finally {
      this.leaveWindow();
    }
  }

  private async submit(fields: object): Promise<string> {
    for (let tries = 1; ; tries++) {
      try {
        return await this.session.submit(fields);
      } catch (error) {
        const isThrottled = error instanceof ChannelError && error.reason === 'rateLimited';
        if (!isThrottled || tries === THROTTLED_TRIES) throw error;
        this.nextTurnAt = Math.max(this.nextTurnAt, performance.now() + THROTTLED_PAUSE_MS);
        await this.awaitTurn();
      }
    }
  }

  private async awaitTurn(): Promise<void> {
    const now = performance.now();
    const turnAt = Math.max(now, this.nextTurnAt);
    this.nextTurnAt = turnAt + 1000 / this.settings.perSecond;
    if (turnAt > now && this.session.isOpen) await sleep(turnAt - now);
  }

  private async enterWindow(): Promise<void> {
    if (this.sending < this.settings.window) this.sending++;
    else await new Promise<void>((enter) => this.queue.push(enter));
  }

  private leaveWindow(): void {
    const next = this.queue.shift();
    if (next) next();
    else this.sending--;
  }
}
