import { customerLanguageOf } from '@contact-center/contract/languages';
import {
  type AssistRequest,
  type AssistResult,
  REWRITE_STYLES,
} from '@contact-center/contract/suggestions';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { MenuSheet } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n';
import { useT } from './i18n';

interface Tool {
  label: string;
  request: AssistRequest;
  /** Its result is for the agent to read, not to send. */
  isReading?: boolean;
}

interface WritingToolsProps {
  path: string;
  draft: string;
  onFill: (text: string) => void;
}

/** The company's own model. Its text is shown first, and enters the composer only on request. */
export function WritingTools({ path, draft, onFill }: WritingToolsProps) {
  const t = useT();
  const language = customerLanguageOf(useLanguage());
  const [isChoosing, setChoosing] = useState(false);
  const [result, setResult] = useState<AssistResult & Tool>();
  const { run, busy } = useAction(
    async (tool: Tool) => ({
      ...tool,
      ...(await api.post<AssistResult>(`${path}/assist`, tool.request)),
    }),
    { onDone: setResult },
  );
  const onDraft: Tool[] = [
    ...REWRITE_STYLES.map((style): Tool => ({
      label: t(style),
      request: { task: 'rewrite', style, text: draft },
    })),
    { label: t('translateMine'), request: { task: 'translate', text: draft } },
  ];
  const tools: Tool[] = [
    ...(draft.trim() ? onDraft : [{ label: t('draft'), request: { task: 'draft' as const } }]),
    { label: t('summary'), request: { task: 'summary', language }, isReading: true },
    { label: t('translateTheirs'), request: { task: 'translate', language }, isReading: true },
  ];
  const take = (text: string) => {
    onFill(text);
    setResult(undefined);
  };
  return (
    <>
      <IconButton
        icon={Sparkles}
        label={t('tools')}
        busy={busy}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title={t('tools')}
          items={tools.map((tool) => ({ label: tool.label, onPress: () => run(tool) }))}
          onClose={() => setChoosing(false)}
        />
      )}
      {result && (
        <Sheet
          title={result.label}
          onClose={() => setResult(undefined)}
          footer={
            !result.isReading && (
              <Button kind="primary" label={t('use')} onPress={() => take(result.text)} />
            )
          }
        >
          <Text selectable>{result.text}</Text>
          <Notice tone="bot" text={t(result.byModel ? 'byModel' : 'builtIn')} />
        </Sheet>
      )}
    </>
  );
}
