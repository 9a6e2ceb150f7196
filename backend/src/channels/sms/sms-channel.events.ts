import type { SmsReceipt } from './smpp/deliveries';

/** A carrier reports on an SMS. Whoever sent it outside a conversation sets `taken`. */
export class SmsReceiptArrived {
  taken = false;

  constructor(
    readonly channelId: string,
    readonly receipt: SmsReceipt,
  ) {}
}
