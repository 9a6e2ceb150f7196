import type { Attachment } from '@contact-center/contract/files';
import { openBrowserAsync } from 'expo-web-browser';
import { lazy, Suspense, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { serverLink } from '@/api/session';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { radius } from '@/theme';
import { FileCard, formatSize, isPicture } from './FileCard';
import { useT } from './i18n';

const AudioAttachment = lazy(() => import('./AudioAttachment'));

function StoredFile({ file }: { file: Attachment }) {
  const t = useT();
  const [isEnlarged, setEnlarged] = useState(false);
  const [brokenUri, setBrokenUri] = useState<string>();
  const { name, contentType, size } = file;
  const uri = serverLink(file.url);
  const open = () => void openBrowserAsync(uri);
  const card = (
    <Touchable onPress={open}>
      <FileCard name={name} detail={formatSize(size)} />
    </Touchable>
  );
  if (contentType.startsWith('audio/')) {
    return (
      <Suspense fallback={card}>
        <AudioAttachment name={name} uri={uri} />
      </Suspense>
    );
  }
  if (!isPicture(contentType) || brokenUri === uri) return card;
  return (
    <>
      <Touchable aria-label={name} onPress={() => setEnlarged(true)}>
        <Image source={{ uri }} onError={() => setBrokenUri(uri)} style={styles.thumbnail} />
      </Touchable>
      {isEnlarged && (
        <Sheet
          title={name}
          onClose={() => setEnlarged(false)}
          footer={<Button label={t('open')} onPress={open} />}
        >
          <Image aria-label={name} source={{ uri }} resizeMode="contain" style={styles.enlarged} />
        </Sheet>
      )}
    </>
  );
}

/** Pictures show, audio plays, and anything else opens in the browser. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  if (attachments.length === 0) return null;
  return (
    <Column gap="xs" align="flex-start">
      {attachments.map((file) => (
        <StoredFile key={file.id} file={file} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A fixed size, so that a thread does not jump as pictures arrive.
  thumbnail: { width: 220, height: 165, borderRadius: radius.control },
  enlarged: { width: '100%', height: 440 },
});
