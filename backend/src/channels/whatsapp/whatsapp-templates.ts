import type { MessageTemplate } from '@contact-center/contract/channel-setup';
import type { MessageExtras } from '@contact-center/contract/messages';
import type { ChannelContext } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import { at, joinPresent, listAt, textAt } from '../adapter/payload';
import { graphOf } from '../meta/graph';
import type { WhatsAppSettings } from './whatsapp.setup';

type Context = ChannelContext<WhatsAppSettings>;

/** Meta numbers or names the slots within each component; ours count through the whole text. */
interface Slot {
  component: string;
  key: string;
}
type ApprovedTemplate = MessageTemplate & { slots: Slot[] };

const SLOT = /\{\{\s*(\w+)\s*\}\}/g;
const MAX_PAGES = 60;

/** A picture header, a carousel or a button with a value needs more than an agent can type. */
function takesOnlyText(component: unknown): boolean {
  if (textAt(component, 'type') !== 'BUTTONS') return textAt(component, 'text') !== undefined;
  return listAt(component, 'buttons').every(
    (button) =>
      ['QUICK_REPLY', 'PHONE_NUMBER', 'URL'].includes(textAt(button, 'type') ?? '') &&
      !textAt(button, 'url')?.includes('{{'),
  );
}

function readTemplate(item: unknown): ApprovedTemplate[] {
  const [name, language] = [textAt(item, 'name'), textAt(item, 'language')];
  const components = listAt(item, 'components');
  const isUsable = textAt(item, 'status') === 'APPROVED' && components.every(takesOnlyText);
  if (!name || !language || !isUsable) return [];

  const slots: Slot[] = [];
  const texts = components.map((piece) => {
    const component = textAt(piece, 'type')?.toLowerCase() ?? '';
    const source = textAt(piece, 'text') ?? '';
    const keys = [...new Set(Array.from(source.matchAll(SLOT), ([, key = '']) => key))];
    keys.sort((left, right) => Number(left) - Number(right) || 0);
    const first = slots.length + 1;
    slots.push(...keys.map((key) => ({ component, key })));
    return source.replace(SLOT, (_, key: string) => `{{${first + keys.indexOf(key)}}}`);
  });
  return [{ name, language, text: joinPresent('\n\n', ...texts), valueCount: slots.length, slots }];
}

export async function approvedTemplates(context: Context, name?: string) {
  const query = new URLSearchParams({
    fields: 'name,language,status,components',
    limit: '100',
    ...(name && { name }),
  });
  const templates: ApprovedTemplate[] = [];
  for (let count = 0; count < MAX_PAGES; count++) {
    const path = `${context.settings.businessAccountId}/message_templates?${query.toString()}`;
    const page = await graphOf(context)(path);
    templates.push(...listAt(page, 'data').flatMap(readTemplate));
    const after = textAt(page, 'paging', 'cursors', 'after');
    if (!after || !at(page, 'paging', 'next')) break;
    query.set('after', after);
  }
  return templates;
}

export async function templatePayload(
  { name, language, values }: NonNullable<MessageExtras['template']>,
  context: Context,
): Promise<object> {
  const template = (await approvedTemplates(context, name)).find(
    (candidate) => candidate.name === name && candidate.language === language,
  );
  if (!template) throw new ChannelError('permanent', 'templateRefused', `${name} is not approved`);
  const components = ['header', 'body'].flatMap((type) => {
    const parameters = template.slots.flatMap(({ component, key }, index) =>
      component === type
        ? [{ type: 'text', text: values[index], ...(/\D/.test(key) && { parameter_name: key }) }]
        : [],
    );
    return parameters.length > 0 ? [{ type, parameters }] : [];
  });
  return { name, language: { code: language }, components };
}
