import { MAX_ATTACHMENTS, MAX_FILE_BYTES } from '@contact-center/contract/files';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { newId } from '@/api/client';
import { showError } from '@/api/errors';
import { fileVault } from '@/platform/file-vault';
import type { LocalFile } from '@/sync/outbox-types';
import { t } from './i18n';

export type FileSource = 'photo' | 'camera' | 'file';

interface Picked {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
  file?: Blob;
}

async function pick(source: FileSource): Promise<Picked[]> {
  if (source === 'file') {
    return (await getDocumentAsync({ multiple: true, base64: false })).assets ?? [];
  }
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    showError(t('cameraDenied'));
    return [];
  }
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
    mediaTypes: source === 'camera' ? ['images'] : ['images', 'videos'],
    allowsMultipleSelection: true,
    // JPEG rather than HEIC, which most channels refuse.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map((asset) => ({
    ...asset,
    name: asset.fileName ?? asset.uri.split('/').at(-1) ?? 'photo',
    size: asset.fileSize,
  }));
}

function problemWith(name: string, size: number | undefined): string | undefined {
  if (size === 0) return t('empty', { name });
  return size && size > MAX_FILE_BYTES ? t('tooLarge', { name }) : undefined;
}

/** Gives the picked files that can be sent, kept on the device, and says why any other cannot. */
export async function pickFiles(source: FileSource, alreadyHeld: number): Promise<LocalFile[]> {
  const kept: LocalFile[] = [];
  for (const picked of await pick(source)) {
    if (alreadyHeld + kept.length >= MAX_ATTACHMENTS) {
      showError(t('tooMany', { max: MAX_ATTACHMENTS }));
      break;
    }
    const { name, mimeType } = picked;
    const id = newId();
    // A picker may not know the size; the copy does.
    const size = problemWith(name, picked.size) ? picked.size : await fileVault.keep(id, picked);
    const problem = problemWith(name, size);
    if (problem) {
      showError(problem);
      await fileVault.forget(id);
    } else {
      kept.push({ id, name, contentType: mimeType || 'application/octet-stream', size: size ?? 0 });
    }
  }
  return kept;
}
