import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useCommonT } from '@/i18n/common';
import { fileVault } from '@/platform/file-vault';
import { useUploadProgress } from '@/sync/app-outbox';
import type { LocalFile } from '@/sync/outbox-types';
import { FileCard, formatSize, isPicture } from './FileCard';
import { useT } from './i18n';

const THUMBNAIL = { width: 36, height: 36, borderRadius: 4 };

function usePreview({ id, contentType }: LocalFile): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!isPicture(contentType)) return;
    const preview = fileVault.preview(id);
    void preview.then((shown) => setUri(shown?.uri));
    return () => void preview.then((shown) => shown?.release());
  }, [id, contentType]);
  return uri;
}

function PendingFile({ file, onRemove }: { file: LocalFile; onRemove?: () => void }) {
  const t = useT();
  const common = useCommonT();
  const uri = usePreview(file);
  const share = useUploadProgress(file.id);
  const { name, size } = file;
  return (
    <FileCard
      name={name}
      detail={share ? t('uploading', { percent: Math.floor(share * 100) }) : formatSize(size)}
      leading={uri ? <Image aria-hidden source={{ uri }} style={THUMBNAIL} /> : undefined}
      trailing={
        onRemove && <IconButton icon={X} label={common('remove', { name })} onPress={onRemove} />
      }
    />
  );
}

/** Files that are still on the device: removable in a draft, with progress in the outbox. */
export function PendingFiles({
  files,
  onChange,
}: {
  files: LocalFile[];
  onChange?: (files: LocalFile[]) => void;
}) {
  if (files.length === 0) return null;
  const remove = (file: LocalFile) => {
    onChange?.(files.filter((other) => other !== file));
    void fileVault.forget(file.id);
  };
  return (
    <Row wrap>
      {files.map((file) => (
        <PendingFile key={file.id} file={file} onRemove={onChange && (() => remove(file))} />
      ))}
    </Row>
  );
}
