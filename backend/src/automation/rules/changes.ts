import { ME, type Action } from '@contact-center/contract/automation';
import type { TicketChanges, TicketPriority, TicketStatus } from '@contact-center/contract/tickets';
import { splitWords } from './conditions';

const tagsOf = (value?: string) => splitWords(value?.toLowerCase());

function withTags(changes: TicketChanges, added: string[], removed: string[]): TicketChanges {
  const others = (tags: string[] = []) =>
    tags.filter((tag) => !added.includes(tag) && !removed.includes(tag));
  return {
    addTags: [...others(changes.addTags), ...added],
    removeTags: [...others(changes.removeTags), ...removed],
  };
}

function changeOf({ type, target, value }: Action, earlier: TicketChanges, me?: string) {
  switch (type) {
    case 'status':
      return { status: value as TicketStatus };
    case 'priority':
      return { priority: value as TicketPriority };
    case 'assign':
      return { assigneeId: (target === ME ? me : target) ?? null };
    case 'department':
      return { departmentId: target ?? null };
    case 'add_tags':
      return withTags(earlier, tagsOf(value), []);
    case 'remove_tags':
      return withTags(earlier, [], tagsOf(value));
    case 'field':
      return { fields: { ...earlier.fields, [target ?? '']: value || null } };
    default:
      return {};
  }
}

/** Folds the actions that set fields into one change; of two that disagree, the later wins. */
export function changesOf(actions: Action[], me?: string): TicketChanges {
  return actions.reduce<TicketChanges>(
    (changes, action) => ({ ...changes, ...changeOf(action, changes, me) }),
    {},
  );
}
