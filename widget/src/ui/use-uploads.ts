import { useState } from 'preact/hooks';
import { useChat } from './context';
import { explain, MEGABYTE } from './explain';

interface Upload {
  file: File;
  share: number;
}

/** Files on their way into the draft. */
export function useUploads(onProblem: (problem: string) => void) {
  const chat = useChat();
  const { client, state, t } = chat;
  const [uploads, setUploads] = useState<Upload[]>([]);

  const upload = async (file: File) => {
    const report = (share: number) =>
      setUploads((all) => all.map((one) => (one.file === file ? { file, share } : one)));
    setUploads((all) => [...all, { file, share: 0 }]);
    await client.attach(file, file.name, report).catch((error) => onProblem(explain(error, chat)));
    setUploads((all) => all.filter((one) => one.file !== file));
  };

  const add = (files: File[]) => {
    if (!state.config) return;
    const { attachments, fileBytes } = state.config.limits;
    if (state.draft.attachments.length + uploads.length + files.length > attachments) {
      return onProblem(t('tooManyFiles', attachments));
    }
    onProblem('');
    for (const file of files) {
      if (file.size > fileBytes) onProblem(t('tooLarge', fileBytes / MEGABYTE));
      else void upload(file);
    }
  };

  return { uploads, add };
}
