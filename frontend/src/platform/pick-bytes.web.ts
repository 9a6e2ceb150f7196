import { getDocumentAsync } from 'expo-document-picker';
import type { PickedBytes } from './pick-bytes';

export async function pickBytes(): Promise<PickedBytes | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file && { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}
