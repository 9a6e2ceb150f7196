/** Why a message did not reach the customer, or has not yet. The app translates by the key. */
export const DELIVERY_REASONS = {
  windowClosed: 'The time for replying on this channel has run out',
  sendsUsedUp: 'This channel allows no more replies until the customer writes again',
  unreachable: 'The customer has blocked this account or cannot be reached on it',
  fileRefused: 'The channel does not take this file',
  templateRefused: 'The channel refused the template',
  refused: 'The channel refused the message',
  bounced: 'The message bounced',
  rateLimited: 'The channel is taking no more messages for now',
  quotaUsedUp: "The account's quota with the provider is used up",
  unavailable: 'The provider could not be reached',
  timedOut: 'The provider did not answer, so the message may or may not have arrived',
  serverFault: 'This server met a fault, which its log describes',
  credentials: "The provider no longer accepts this channel's credentials",
  restricted: 'The provider has restricted this account',
  unknownAccount: 'A message came for an account that no channel here has',
  channelOff: 'This channel is switched off',
  waitsForCustomer: 'Waits until the customer writes again',
} as const;
export type DeliveryReason = keyof typeof DELIVERY_REASONS;

/** The sentence stored with a message: ours, then the provider's own words. */
export function describeDelivery(reason: DeliveryReason, detail?: string): string {
  return detail ? `${DELIVERY_REASONS[reason]} (${detail})` : DELIVERY_REASONS[reason];
}

/** Reads `describeDelivery`'s sentence back, so that it can be translated. */
export function readDelivery(sentence: string): { reason: DeliveryReason; detail: string } | null {
  const reasons = Object.keys(DELIVERY_REASONS) as DeliveryReason[];
  const reason = reasons.find((key) => sentence.startsWith(DELIVERY_REASONS[key]));
  return reason ? { reason, detail: sentence.slice(DELIVERY_REASONS[reason].length) } : null;
}
