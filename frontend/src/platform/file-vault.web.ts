import { del, get, set } from 'idb-keyval';
import type { fileVault as nativeVault } from './file-vault';

export const fileVault: typeof nativeVault = {
  async keep(id, { uri, file }) {
    const source = file ?? (await (await fetch(uri)).blob());
    // A picked File only points at the disk, where it may change or go.
    await set(id, new Blob([await source.arrayBuffer()], { type: source.type }));
    return source.size;
  },

  body: (id) => get<Blob>(id),

  async preview(id) {
    const blob = await get<Blob>(id);
    const uri = blob && URL.createObjectURL(blob);
    return uri ? { uri, release: () => URL.revokeObjectURL(uri) } : undefined;
  },

  forget: (id) => del(id),
};
