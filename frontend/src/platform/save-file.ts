import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function saveFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri);
}
