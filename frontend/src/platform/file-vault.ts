import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'outbox');
const fileOf = (id: string) => new File(folder(), id);

/** Keeps picked files until they are sent; the system may clear a picker's own copy at any time. */
export const fileVault = {
  async keep(id: string, picked: { uri: string; file?: Blob }): Promise<number> {
    folder().create({ idempotent: true });
    await new File(picked.uri).copy(fileOf(id));
    return fileOf(id).size;
  },

  /** React Native streams a request body of this shape from the disk. */
  body: (id: string): Promise<object | undefined> => Promise.resolve({ uri: fileOf(id).uri }),

  preview: (id: string): Promise<{ uri: string; release: () => void } | undefined> =>
    Promise.resolve({ uri: fileOf(id).uri, release: () => undefined }),

  forget(id: string): Promise<void> {
    if (fileOf(id).exists) fileOf(id).delete();
    return Promise.resolve();
  },
};
