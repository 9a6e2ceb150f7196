import type { Attachment } from '@contact-center/contract/files';
import type { Sender } from '@contact-center/contract/messages';
import { useChat } from './context';
import { Icon } from './icon';

/** Printable ASCII up to the last character that is not a sentence's punctuation. */
const WEB_ADDRESS = /(https?:\/\/[!#-;=?-~]*[\w/=#-])/;

interface BubbleProps {
  sender: Sender;
  name: string;
  body: string;
  quote?: string | null;
  attachments?: Attachment[];
  note?: string;
}

function ExternalLink(props: preact.AnchorHTMLAttributes<HTMLAnchorElement>) {
  return <a {...props} target="_blank" rel="noopener noreferrer" />;
}

function AttachedFile({ attachment }: { attachment: Attachment }) {
  const { name, contentType } = attachment;
  const url = useChat().client.linkTo(attachment);
  if (contentType.startsWith('audio/')) {
    return <audio controls preload="none" src={url} aria-label={name} />;
  }
  return /^image\/(png|jpeg|gif|webp)$/.test(contentType) ? (
    <ExternalLink href={url}>
      <img src={url} alt={name} loading="lazy" />
    </ExternalLink>
  ) : (
    <ExternalLink href={url} class="file">
      <Icon name="file" />
      {name}
    </ExternalLink>
  );
}

export function Bubble({ sender, name, body, quote, attachments = [], note }: BubbleProps) {
  return (
    <div class={`message ${sender}`}>
      <span class="sender">{name}</span>
      <div class="bubble">
        {quote && <blockquote dir="auto">{quote}</blockquote>}
        {attachments.map((attachment) => (
          <AttachedFile key={attachment.id} attachment={attachment} />
        ))}
        {body && (
          <p dir="auto">
            {body
              .split(WEB_ADDRESS)
              .map((part, index) =>
                index % 2 ? <ExternalLink href={part}>{part}</ExternalLink> : part,
              )}
          </p>
        )}
      </div>
      {/* Kept out of the log's announcements, as it changes with every receipt. */}
      {note && (
        <span class="note" aria-live="off">
          {note}
        </span>
      )}
    </div>
  );
}
