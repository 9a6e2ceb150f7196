import type { SmsSettings } from '../sms-settings';
import { encodeSms } from './smpp-text';

export const HAS_HEADER = 0x40;
export const INTERNATIONAL = 1;
const ALPHANUMERIC = 5;

function addressOf(written: string): { ton: number; npi: number; address: string } {
  if (written.startsWith('+')) return { ton: INTERNATIONAL, npi: 1, address: written.slice(1) };
  return /^\d+$/.test(written)
    ? { ton: 0, npi: 1, address: written }
    : { ton: ALPHANUMERIC, npi: 0, address: written };
}

/** The fields of each `submit_sm` for one text. `reference`, a byte, ties its parts together. */
export function submissionsFor(
  { to, text, reference }: { to: string; text: string; reference: number },
  settings: Pick<SmsSettings, 'sender' | 'alphabet' | 'longMessages'>,
): object[] {
  const { coding, parts } = encodeSms(text, settings.alphabet);
  const source = addressOf(settings.sender);
  const destination = addressOf(to);
  const common = {
    source_addr_ton: source.ton,
    source_addr_npi: source.npi,
    source_addr: source.address,
    dest_addr_ton: destination.ton,
    dest_addr_npi: destination.npi,
    destination_addr: destination.address,
    data_coding: coding,
    registered_delivery: 1,
  };
  if (parts.length === 1) return [{ ...common, short_message: parts[0] }];
  if (settings.longMessages === 'payload') {
    return [{ ...common, message_payload: Buffer.concat(parts) }];
  }
  return parts.map((part, index) =>
    settings.longMessages === 'sar'
      ? {
          ...common,
          short_message: part,
          sar_msg_ref_num: reference,
          sar_total_segments: parts.length,
          sar_segment_seqnum: index + 1,
        }
      : {
          ...common,
          esm_class: HAS_HEADER,
          short_message: Buffer.from([5, 0, 3, reference, parts.length, index + 1, ...part]),
        },
  );
}
