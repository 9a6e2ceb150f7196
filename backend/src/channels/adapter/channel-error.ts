import { describeDelivery, type DeliveryReason } from '@contact-center/contract/delivery-reasons';

export type ChannelErrorKind =
  /** Nothing went out, and a later try may work. */
  | 'retry'
  /** This message will never go. */
  | 'permanent'
  /** Nothing will go until an admin acts; admins are notified. */
  | 'account'
  /** It may have gone, so it is not repeated. */
  | 'unknown'
  /** It can only go with the customer's next message. */
  | 'hold';

/** The one error that adapters throw. `detail` is shown to agents, so it never holds a secret. */
export class ChannelError extends Error {
  constructor(
    readonly kind: ChannelErrorKind,
    readonly reason: DeliveryReason,
    readonly detail?: string,
    readonly retryAfterMs?: number,
  ) {
    super(describeDelivery(reason, detail));
  }
}
