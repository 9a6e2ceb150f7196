import { storableText } from '@contact-center/contract/text';
import { safeHtml } from './mail-html';

/** Cleaning takes about a second a megabyte, during which other mail waits. */
export const MAX_HTML_LENGTH = 500_000;
const MAX_EMBEDDED_IMAGES = 50;
const EMBEDDED_IMAGE = /["']data:image\/(png|jpeg|gif|webp);base64,([^"']*)["']/gi;

export interface MailFile {
  name: string;
  contentType: string;
  content: Buffer;
}

/** The safe HTML, and as files what it leaves out: pasted images, and all of it if it is too long. */
export function readHtmlPart(source: string): { html: string; files: MailFile[] } {
  const files: MailFile[] = [];
  const markup = source.replace(EMBEDDED_IMAGE, (whole, format: string, data: string) => {
    if (files.length === MAX_EMBEDDED_IMAGES) return whole;
    const name = `image-${files.length + 1}.${format}`;
    files.push({ name, contentType: `image/${format}`, content: Buffer.from(data, 'base64') });
    return '""';
  });
  if (markup.length > MAX_HTML_LENGTH) {
    files.push({ name: 'whole-html.txt', contentType: 'text/plain', content: Buffer.from(markup) });
  }
  return { html: storableText(safeHtml(markup.slice(0, MAX_HTML_LENGTH))), files };
}
