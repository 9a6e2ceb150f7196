import type { CallFailure } from '@contact-center/contract/calls';
import {
  Invitation,
  Inviter,
  SessionState,
  type Session,
  type SessionDescriptionHandler,
} from 'sip.js';
import type { TelephonyReports } from '../telephony';
import { MediaBridge, type Rtpengine, type Side } from './media-bridge';
import { asNextVersion, keysType, withKeysType } from './sdp';

const FAILURES: Record<number, CallFailure> = {
  408: 'no_answer',
  480: 'no_answer',
  486: 'busy',
  600: 'busy',
  503: 'trunk_down',
};

/**
 * One call's dialog with the carrier. It is also SIP.js's description handler: the server carries
 * no audio, and only passes descriptions between the carrier and rtpengine.
 */
export class SipCall implements SessionDescriptionHandler {
  bridge: MediaBridge;
  session?: Session;
  private forCarrier = '';
  /** The app's offer, until the carrier has answered it. */
  private appOffer?: string;
  private steps: Promise<unknown> = Promise.resolve();

  constructor(
    readonly id: string,
    offerer: Side,
    private readonly rtpengine: Rtpengine,
    private readonly reports: TelephonyReports,
  ) {
    this.bridge = new MediaBridge(rtpengine, offerer);
  }

  /** Steps run in the order asked, so that a hang-up cannot overtake the dialling. */
  inOrder<Result>(step: () => Promise<Result>): Promise<Result> {
    const result = this.steps.then(step);
    this.steps = result.catch(() => undefined);
    return result;
  }

  async dial(
    inviter: Inviter,
    appOffer: string,
    onEnd: (failure?: CallFailure) => void,
  ): Promise<void> {
    let failure: CallFailure | undefined;
    // SIP.js ends the session just before it tells why.
    this.watch(inviter, () => setImmediate(() => onEnd(failure)));
    this.forCarrier = await this.passOnOffer(appOffer);
    await inviter.invite({
      requestDelegate: {
        onAccept: () => void this.reports.answered(this.id),
        onReject: ({ message }) => (failure = FAILURES[message.statusCode ?? 0] ?? 'refused'),
      },
    });
  }

  /** Lets the caller hear ringing, and gives the offer for whichever app answers. */
  async ring(invitation: Invitation, onEnd: () => void): Promise<string> {
    this.watch(invitation, onEnd);
    const offer = await this.bridge.describe('carrier', invitation.body ?? '');
    await invitation.progress();
    return offer;
  }

  async answer(appAnswer: string): Promise<void> {
    this.forCarrier = await this.bridge.describe('agent', appAnswer);
    if (this.session instanceof Invitation) await this.session.accept();
  }

  /** Moves the carrier's audio to a new bridge, and drops the old one once it has agreed. */
  async join(appOffer: string): Promise<void> {
    const [session, old] = [this.session, this.bridge];
    this.bridge = new MediaBridge(this.rtpengine, 'agent');
    try {
      this.forCarrier = asNextVersion(this.forCarrier, await this.passOnOffer(appOffer));
      await new Promise((onAccept, onReject) => {
        session?.invite({ requestDelegate: { onAccept, onReject } }).catch(onReject);
      });
    } finally {
      await old.close();
    }
  }

  async hangUp(): Promise<void> {
    await this.bridge.close();
    const { session } = this;
    if (session?.state === SessionState.Terminated) return;
    if (session?.state === SessionState.Established) await session.bye();
    else if (session instanceof Invitation) await session.reject();
    else if (session instanceof Inviter) await session.cancel();
  }

  getDescription() {
    return Promise.resolve({ body: this.forCarrier, contentType: 'application/sdp' });
  }

  async setDescription(sdp: string): Promise<void> {
    const { appOffer } = this;
    if (!appOffer) return this.bridge.redirect(sdp);
    this.appOffer = undefined;
    const answer = await this.bridge.describe('carrier', sdp);
    await this.reports.described(this.id, withKeysType(answer, keysType(appOffer)));
  }

  hasDescription(contentType: string): boolean {
    return contentType === 'application/sdp';
  }

  sendDtmf(): boolean {
    return false;
  }

  close(): void {}

  /** Carriers expect key presses as payload type 101, and never a change in mid-call. */
  private passOnOffer(appOffer: string): Promise<string> {
    this.appOffer = appOffer;
    return this.bridge.describe(
      'agent',
      withKeysType(appOffer, keysType(this.forCarrier) ?? '101'),
    );
  }

  private watch(session: Session, onEnd: () => void): void {
    this.session = session;
    session.data = this;
    session.stateChange.addListener((state) => state === SessionState.Terminated && onEnd());
  }
}
