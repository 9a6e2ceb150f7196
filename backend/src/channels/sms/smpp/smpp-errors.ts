import { errors } from 'smpp';
import { ChannelError } from '../../adapter/channel-error';

const THROTTLED = ['ESME_RTHROTTLED', 'ESME_RMSGQFUL'];
const PASSING = ['ESME_RSYSERR', 'ESME_RINVBNDSTS', 'ESME_RALYBND'];
const BIND_REFUSED = ['ESME_RBINDFAIL', 'ESME_RINVPASWD', 'ESME_RINVSYSID', 'ESME_RINVSYSTYP'];

/** What a carrier's `command_status` means for the message. */
export function carrierRefusal(status: number): ChannelError {
  const name =
    Object.keys(errors).find((key) => errors[key] === status) ?? `0x${status.toString(16)}`;
  if (THROTTLED.includes(name)) return new ChannelError('retry', 'rateLimited', name);
  if (PASSING.includes(name)) return new ChannelError('retry', 'unavailable', name);
  if (BIND_REFUSED.includes(name)) return new ChannelError('account', 'credentials', name);
  return new ChannelError(
    'permanent',
    name === 'ESME_RINVDSTADR' ? 'unreachable' : 'refused',
    name,
  );
}
