import { Catch, HttpException, Logger, type ArgumentsHost } from '@nestjs/common';
import type { Response } from 'express';
import { describeError, invalid, Refusal, rootCause, tooLarge } from '../errors';

const CODES: Record<number, string> = { 404: 'not_found', 429: 'too_many_requests' };
/** PostgreSQL's class for a value it cannot read, such as one in a made-up cursor. */
const BAD_DATA = /^22/;
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
const UNREACHABLE_CODES = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)|ENOTFOUND|EAI_|08|25P03|53|57P)/;
/** The driver's own errors have no code. */
const UNREACHABLE_MESSAGES = /Connection terminated|trying to connect|not queryable/;

const unavailable = (code: string, cause: string) =>
  new Refusal(503, { code, message: `${cause}; try again shortly` });

function explain(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', message } = rootCause(error);
  // Express's body parsers throw errors that carry a status.
  const { status, limit } = error as { status?: number; limit?: number };
  if (status === 413) return tooLarge('too_large', `A request may have at most ${limit} bytes`);
  if (status === 400 || status === 415) {
    return invalid('unreadable', `The request cannot be read: ${message}`);
  }
  if (error instanceof HttpException && status) {
    return new Refusal(status, { code: CODES[status] ?? 'refused', message });
  }
  if (BAD_DATA.test(code)) return invalid('bad_value', `A value cannot be used: ${message}`);
  if (DISK_FULL.includes(code)) return unavailable('disk_full', "The server's disk is full");
  if (UNREACHABLE_CODES.test(code) || UNREACHABLE_MESSAGES.test(message)) {
    return unavailable('unavailable', 'The server cannot reach its storage');
  }
  return new Refusal(500, { code: 'internal', message: 'Something went wrong on the server' });
}

@Catch()
export class ErrorFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = explain(error);
    if (status >= 500) this.logger.error(describeError(error));
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) return void response.destroy();
    if (status === 429) response.set('Retry-After', '60');
    response.status(status).type('json').send(JSON.stringify(body));
  }
}
