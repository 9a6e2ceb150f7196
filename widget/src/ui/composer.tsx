import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { useChat } from './context';
import { explain } from './explain';
import { Icon } from './icon';
import { useUploads } from './use-uploads';

/** Safari ends an input method's composition before the Enter that confirms it. */
const COMPOSING_KEY_CODE = 229;

function isSendKey({ key, shiftKey, isComposing, keyCode }: KeyboardEvent): boolean {
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING_KEY_CODE;
}

export function Composer() {
  const chat = useChat();
  const { client, state, t, tag } = chat;
  const { draft, refusal } = state;
  const input = useRef<HTMLTextAreaElement>(null);
  const picker = useRef<HTMLInputElement>(null);
  const [problem, setProblem] = useState('');
  const { uploads, add } = useUploads(setProblem);

  useLayoutEffect(() => {
    if (!input.current) return;
    input.current.style.height = 'auto';
    if (draft.body) input.current.style.height = `${input.current.scrollHeight}px`;
  }, [draft.body]);

  const send = () => {
    const { body, attachments } = client.state.draft;
    const limit = state.config?.limits.messageLength ?? Infinity;
    if (uploads.length > 0) return;
    if (!body.trim() && attachments.length === 0) return setProblem(t('empty'));
    if ([...body.trim()].length > limit) return setProblem(t('tooLong', limit.toLocaleString(tag)));
    setProblem('');
    client.send();
  };

  return (
    <div class="composer">
      <p class="error" role="alert">
        {problem || (refusal && explain(refusal, chat))}
      </p>
      <ul class="chips">
        {draft.attachments.map(({ id, name }) => (
          <li key={id}>
            <span>{name}</span>
            <button class="icon" aria-label={t('remove', name)} onClick={() => client.detach(id)}>
              <Icon name="close" />
            </button>
          </li>
        ))}
        {uploads.map(({ file, share }) => (
          <li key={file}>
            <span>{file.name}</span>
            <progress value={share} aria-label={file.name} />
          </li>
        ))}
      </ul>
      <div class="entry">
        <input
          ref={picker}
          type="file"
          multiple
          hidden
          onChange={({ currentTarget }) => {
            add([...(currentTarget.files ?? [])]);
            currentTarget.value = '';
          }}
        />
        <button class="icon" aria-label={t('attach')} onClick={() => picker.current?.click()}>
          <Icon name="attach" />
        </button>
        <textarea
          ref={input}
          rows={1}
          dir={draft.body ? 'auto' : undefined}
          enterkeyhint="send"
          aria-label={t('message')}
          placeholder={t('placeholder')}
          value={draft.body}
          onInput={({ currentTarget }) => {
            setProblem('');
            client.type(currentTarget.value);
          }}
          onPaste={({ clipboardData }) => add([...(clipboardData?.files ?? [])])}
          onKeyDown={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            send();
          }}
        />
        <button
          class="icon primary"
          aria-label={t('send')}
          aria-disabled={uploads.length > 0}
          onClick={() => {
            send();
            input.current?.focus();
          }}
        >
          <Icon name="send" />
        </button>
      </div>
    </div>
  );
}
