import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedBytes {
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

/** Any type is offered, since phones and mail apps label CSV files in many ways. */
export async function pickBytes(): Promise<PickedBytes | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.arrayBuffer() };
}
