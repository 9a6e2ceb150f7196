import type { PDU } from 'smpp';
import type { SmsSettings } from '../sms-settings';
import { HAS_HEADER, INTERNATIONAL } from './submissions';

export interface SmsReceipt {
  kind: 'receipt';
  messageId: string;
  recipient: string;
  /** The carrier's word for why it failed; undefined if it was delivered. */
  failure?: string;
}

/** A customer's text, or one part of a long one. */
export interface SmsPiece {
  kind: 'piece';
  from: string;
  coding: number;
  bytes: Buffer;
  reference: number;
  total: number;
  /** From 1. */
  position: number;
}

type Place = Pick<SmsPiece, 'reference' | 'total' | 'position'>;

const MESSAGE_TYPE = 0x3c;
const ALONE: Place = { reference: 0, total: 1, position: 1 };
const STATE_NAMES = ['', 'ENROUTE', 'DELIVRD', 'EXPIRED', 'DELETED', 'UNDELIV', '', '', 'REJECTD'];
const FAILED = /^(EXPIRED|DELETED|UNDELIV|REJECT|FAILED)/;

/** Carriers pad and capitalise the same id differently from one place to the next. */
export function plainMessageId(id: string): string {
  return id.toLowerCase().replace(/^0+(?=.)/, '');
}

function submittedId(id: string, notation: SmsSettings['receiptIds']): string {
  if (notation === 'decimal' && /^\d+$/.test(id)) return BigInt(id).toString(16);
  if (notation === 'hex' && /^[\da-f]+$/i.test(id)) return BigInt(`0x${id}`).toString();
  return plainMessageId(id);
}

function senderOf({ source_addr: address = '', source_addr_ton: type }: PDU): string {
  return type === INTERNATIONAL && /^\d+$/.test(address) ? `+${address}` : address;
}

function readReceipt(pdu: PDU, body: Buffer, notation: SmsSettings['receiptIds']) {
  // What follows "text:" is the start of the customer's message, not fields.
  const [fields = ''] = body.toString('latin1').split(/\btext:/i);
  const field = (name: string) => new RegExp(`\\b${name}: ?(\\S+)`, 'i').exec(fields)?.[1];
  const written = field('id');
  const id = notation === 'same' ? pdu.receipted_message_id || written : written;
  const messageId = id ? submittedId(id, notation) : plainMessageId(pdu.receipted_message_id ?? '');
  const state = STATE_NAMES[pdu.message_state ?? 0] || (field('stat')?.toUpperCase() ?? '');
  const receipt: SmsReceipt = { kind: 'receipt', messageId, recipient: senderOf(pdu) };
  if (!messageId) return undefined;
  if (FAILED.test(state)) return { ...receipt, failure: state };
  return state.startsWith('DELIV') ? receipt : undefined;
}

function placeInHeader(header: Buffer): Place | undefined {
  for (let at = 0; at + 1 < header.length; at += 2 + header.readUInt8(at + 1)) {
    const element = header.subarray(at + 2, at + 2 + header.readUInt8(at + 1));
    const referenceSize = { 0x00: 1, 0x08: 2 }[header.readUInt8(at)];
    if (referenceSize && element.length === referenceSize + 2) {
      return {
        reference: element.readUIntBE(0, referenceSize),
        total: element.readUInt8(referenceSize),
        position: element.readUInt8(referenceSize + 1),
      };
    }
  }
  return undefined;
}

/** Reads a `deliver_sm` or `data_sm`; undefined for notices that prove nothing, such as ENROUTE. */
export function readDelivered(
  pdu: PDU,
  notation: SmsSettings['receiptIds'],
): SmsReceipt | SmsPiece | undefined {
  const body = Buffer.concat([pdu.short_message, pdu.message_payload].filter((part) => !!part));
  const flags = pdu.esm_class ?? 0;
  if (flags & MESSAGE_TYPE) return readReceipt(pdu, body, notation);

  const textStart = flags & HAS_HEADER ? (body[0] ?? 0) + 1 : 0;
  const place = placeInHeader(body.subarray(1, textStart)) ?? {
    reference: pdu.sar_msg_ref_num ?? 0,
    total: pdu.sar_total_segments ?? 1,
    position: pdu.sar_segment_seqnum ?? 1,
  };
  return {
    kind: 'piece',
    from: senderOf(pdu),
    coding: pdu.data_coding ?? 0,
    bytes: body.subarray(textStart),
    ...(place.position >= 1 && place.position <= place.total ? place : ALONE),
  };
}
