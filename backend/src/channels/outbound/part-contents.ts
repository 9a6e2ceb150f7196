import { Injectable } from '@nestjs/common';
import { buffer } from 'node:stream/consumers';
import type { MessageRow } from '../../conversations/conversations.tables';
import { Settings } from '../../platform/config/settings';
import { Files } from '../../platform/files/files.service';
import type { Capabilities } from '../adapter/capabilities';
import { planParts, type PartContent } from '../adapter/plan-parts';

@Injectable()
export class PartContents {
  constructor(
    private readonly files: Files,
    private readonly settings: Settings,
  ) {}

  /** The same message always gives the same parts, so only their places are stored. */
  of({ body, attachments, extras }: MessageRow, capabilities: Capabilities): PartContent[] {
    if (extras.template) return [{ text: body, files: [], buttons: [] }];
    const files = attachments.map((file) => ({
      ...file,
      url: this.settings.publicUrl + this.files.link(file).url,
      read: async () => buffer(await this.files.read(file.id)),
    }));
    return planParts({ text: body, files, buttons: extras.buttons ?? [] }, capabilities);
  }
}
