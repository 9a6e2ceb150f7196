import type { DeliveryReason } from '@contact-center/contract/delivery-reasons';
import { ChannelError, type ChannelErrorKind } from '../adapter/channel-error';
import { joinPresent, numberAt, textAt } from '../adapter/payload';
import { errorForStatus } from '../adapter/provider-http';

type Meaning = [ChannelErrorKind, DeliveryReason, number[]];

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const BY_SUBCODE: Meaning[] = [
  ['permanent', 'windowClosed', [2018278, 2534022, 2018065]],
  ['permanent', 'unreachable', [1545041, 2018108, 2018001, 2534014]],
  ['permanent', 'fileRefused', [2018008, 2018109, 2018047]],
  ['account', 'restricted', [1893063, 2018300, 2534037]],
];

const BY_CODE: Meaning[] = [
  ['retry', 'rateLimited', [4, 17, 32, 613, 80007, 130429, 131056]],
  ['retry', 'unavailable', [2, 131000, 131016, 131057]],
  ['permanent', 'windowClosed', [131047]],
  ['permanent', 'unreachable', [551, 131026, 131049, 131050, 130472, 131062]],
  ['permanent', 'fileRefused', [131051, 131052, 131053]],
  ['permanent', 'templateRefused', range(132000, 132016)],
  ['account', 'credentials', [0, 3, 10, 190, ...range(200, 299)]],
  ['account', 'restricted', [368, 131031, 131042, 131048]],
];

/** Meta's `error` object, from an answer or a failed status. Its codes outrank the HTTP status. */
export function graphError(error: unknown, status = 400): ChannelError {
  const find = (meanings: Meaning[], member: string) =>
    meanings.find(([, , codes]) => codes.includes(numberAt(error, member) ?? -1));
  const words =
    textAt(error, 'error_data', 'details') ?? textAt(error, 'message') ?? textAt(error, 'title');
  const detail = joinPresent(': ', textAt(error, 'code'), words) || undefined;
  const meaning = find(BY_SUBCODE, 'error_subcode') ?? find(BY_CODE, 'code');
  return meaning
    ? new ChannelError(meaning[0], meaning[1], detail)
    : errorForStatus(status, detail);
}
