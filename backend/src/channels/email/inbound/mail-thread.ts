import { serveThread } from '../../../platform/thread';
import { fitMail, unreadMail } from './fit-mail';

export interface MailTask {
  source: Uint8Array;
  isCutShort: boolean;
  headersOnly?: boolean;
}

serveThread(({ source, isCutShort, headersOnly }: MailTask) =>
  headersOnly ? unreadMail(Buffer.from(source)) : fitMail(Buffer.from(source), isCutShort),
);
