import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { LocalFile } from './outbox-types';

export interface Draft {
  text: string;
  files: LocalFile[];
  /** A note rather than a reply; left out until the user has chosen or typed. */
  private?: boolean;
  quote?: { id: string; excerpt: string; private: boolean };
}

const NO_DRAFT: Draft = { text: '', files: [] };
const useDrafts = create<Record<string, Draft>>(() => ({}));
let prefix = '';

/** Drafts wait for the same person, as unsent messages do. */
export async function openDrafts(accountId: string): Promise<void> {
  const own = (prefix = `draft:${accountId}:`);
  useDrafts.setState({}, true);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(own));
  const saved = (await AsyncStorage.multiGet(keys)).flatMap(([key, text]) =>
    text ? [[key.slice(own.length), JSON.parse(text) as Draft] as const] : [],
  );
  if (prefix === own) useDrafts.setState({ ...Object.fromEntries(saved), ...useDrafts.getState() });
}

export const draftOf = (key: string): Draft => useDrafts.getState()[key] ?? NO_DRAFT;

export const useDraft = (key: string): Draft => useDrafts((drafts) => drafts[key] ?? NO_DRAFT);

export function changeDraft(key: string, changes: Partial<Draft>): void {
  const draft = { ...draftOf(key), ...changes };
  useDrafts.setState({ [key]: draft });
  const isEmpty = !draft.text && draft.files.length === 0 && !draft.quote;
  const written = isEmpty
    ? AsyncStorage.removeItem(prefix + key)
    : AsyncStorage.setItem(prefix + key, JSON.stringify(draft));
  written.catch(console.warn);
}
