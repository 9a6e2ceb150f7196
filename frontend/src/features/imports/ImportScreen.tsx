import { MAX_FILE_BYTES } from '@contact-center/contract/files';
import type { ImportKind, ImportOptions, ImportPreview } from '@contact-center/contract/imports';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { api, http } from '@/api/client';
import { showError } from '@/api/errors';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { goBack, Screen } from '@/components/Screen';
import { Empty } from '@/components/States';
import { pickBytes } from '@/platform/pick-bytes';
import { t as translate, useT } from './i18n';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';

const HOMES: Record<ImportKind, string> = {
  customers: '/customers',
  leads: '/customers?tab=leads',
  tickets: '/tickets',
  'bot-answers': '/bot',
};

async function pickAndUpload(kind: ImportKind): Promise<ImportPreview | undefined> {
  const file = await pickBytes();
  if (!file) return undefined;
  if (file.size > MAX_FILE_BYTES) {
    return void showError(translate('tooLarge', { megabytes: MAX_FILE_BYTES / 2 ** 20 }));
  }
  const { data } = await http.post<ImportPreview>('/imports/files', await file.read(), {
    params: { kind, fileName: file.name },
    headers: { 'Content-Type': 'text/csv' },
    timeout: 0,
  });
  return data;
}

function Wizard({ kind, running }: { kind: ImportKind; running?: string }) {
  const t = useT();
  const [{ preview, chosen }, setDraft] = useState<{
    preview?: ImportPreview;
    /** Only the user's own choices: what the server worked out may change with them. */
    chosen: ImportOptions;
  }>({ chosen: {} });
  const path = `/imports/${preview?.id}`;

  const upload = useAction(() => pickAndUpload(kind), {
    onDone: (uploaded) => uploaded && setDraft({ preview: uploaded, chosen: {} }),
  });
  const choose = useAction(async (choice: ImportOptions) => {
    const next = { ...chosen, ...choice, mapping: { ...chosen.mapping, ...choice.mapping } };
    setDraft({ preview: await api.post<ImportPreview>(`${path}/preview`, next), chosen: next });
  });
  const start = useAction(() => api.post(`${path}/start`, chosen), {
    onDone: () => router.setParams({ running: preview?.id }),
  });

  return (
    <Screen
      title={t(kind)}
      subtitle={preview && `${preview.fileName} · ${t('rows', { count: preview.totalRows })}`}
      back={HOMES[kind]}
    >
      {running ? (
        <ProgressStep id={running} onDone={() => goBack(HOMES[kind])} />
      ) : preview ? (
        <>
          <PreviewStep preview={preview} busy={choose.busy} onChoose={choose.run} />
          <Button
            kind="primary"
            label={t('start')}
            disabled={choose.busy || preview.questions.length > 0}
            busy={start.busy}
            onPress={start.run}
          />
          <Button label={t('otherFile')} busy={upload.busy} onPress={upload.run} />
        </>
      ) : (
        <Empty icon={FileSpreadsheet} title={t('choose')} hint={t('chooseHint')}>
          <Button kind="primary" label={t('chooseFile')} busy={upload.busy} onPress={upload.run} />
        </Empty>
      )}
    </Screen>
  );
}

export function ImportScreen() {
  const { kind, running } = useLocalSearchParams<{ kind: ImportKind; running?: string }>();
  return kind in HOMES ? <Wizard kind={kind} running={running} /> : <Redirect href="/inbox" />;
}
