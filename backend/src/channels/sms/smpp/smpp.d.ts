/** The part of the untyped `smpp` package that we use. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Socket } from 'node:net';

  export class PDU {
    constructor(command: string, fields?: object);
    command: string;
    command_status: number;
    sequence_number: number;
    message_id?: string;
    source_addr?: string;
    source_addr_ton?: number;
    esm_class?: number;
    data_coding?: number;
    short_message?: Buffer;
    message_payload?: Buffer;
    receipted_message_id?: string;
    message_state?: number;
    sar_msg_ref_num?: number;
    sar_total_segments?: number;
    sar_segment_seqnum?: number;
    isResponse(): boolean;
    response(fields?: { command_status: number }): PDU;
  }

  export class Session extends EventEmitter {
    constructor(options: { socket: Socket });
    send(pdu: PDU): boolean;
  }

  export const errors: Record<string, number>;
  export const filters: { message: { decode(bytes: Buffer): unknown } };
  export const gsmCoder: {
    encode(text: string, table: number): Buffer;
    decode(bytes: Buffer, table: number): string;
  };
}
