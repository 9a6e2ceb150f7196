import { Text } from './fields';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENTS = 10;

export interface Attachment {
  id: string;
  name: string;
  contentType: string;
  size: number;
  /** An expiring link, relative to the server's address; it needs no token. */
  url: string;
}

export class FileUpload {
  @Text({ max: 255 }) name!: string;
}

export class FileLink {
  @Text({ max: 20 }) expires!: string;
  @Text({ max: 100 }) signature!: string;
}
