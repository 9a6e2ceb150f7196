import { Numeric, OneOf } from '@contact-center/contract/fields';
import { join } from 'node:path';

export class TelephonySettings {
  /** `off` on servers of a cluster that have no Kamailio and rtpengine beside them. */
  @OneOf(['on', 'off']) TELEPHONY = 'on';
  /** On loopback: Kamailio's WebSocket (TCP) and rtpengine's control port (UDP). */
  @Numeric({ min: 1, max: 65535 }) TELEPHONY_PORT = 5066;
}

/** Where the server registers with Kamailio to receive calls. */
export const SWITCHBOARD_URI = 'sip:switchboard@contact-center.invalid';
export const DIALLED_HEADER = 'X-Dialled';

export const telephonyFolder = (dataDir: string) => join(dataDir, 'telephony');
export const holdMusicFile = (dataDir: string) => join(telephonyFolder(dataDir), 'hold.wav');
