import Camera from 'lucide-react-native/icons/camera';
import File from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { Platform } from 'react-native';
import { showError } from '@/api/errors';
import { IconButton } from '@/components/Button';
import { LinkRow } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import type { LocalFile } from '@/sync/outbox-types';
import { useT } from './i18n';
import { pickFiles, type FileSource } from './pick-files';

const SOURCES = [
  ['photo', Image],
  ['camera', Camera],
  ['file', File],
] as const;

interface AttachButtonProps {
  files: LocalFile[];
  onChange: (files: LocalFile[]) => void;
  disabled?: boolean;
}

export function AttachButton({ files, onChange, disabled }: AttachButtonProps) {
  const t = useT();
  const [isChoosing, setChoosing] = useState(false);
  // The sheet closes last: iOS drops a picker that opens while a modal is closing.
  const add = (source: FileSource) =>
    void pickFiles(source, files.length)
      .then((picked) => onChange([...files, ...picked]), showError)
      .finally(() => setChoosing(false));
  return (
    <>
      <IconButton
        icon={Paperclip}
        label={t('attach')}
        disabled={disabled}
        // A browser's own chooser offers photos, the camera and files.
        onPress={() => (Platform.OS === 'web' ? add('file') : setChoosing(true))}
      />
      {isChoosing && (
        <Sheet title={t('attach')} onClose={() => setChoosing(false)}>
          {SOURCES.map(([source, icon]) => (
            <LinkRow key={source} icon={icon} label={t(source)} onPress={() => add(source)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
