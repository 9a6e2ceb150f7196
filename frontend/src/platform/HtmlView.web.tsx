import type { HtmlViewProps } from './HtmlView';

const PAGE_STYLE = '<style>body{font:15px/1.5 system-ui,sans-serif;overflow-wrap:anywhere}</style>';

/** The server has cleaned the HTML; the sandbox would stop whatever it had missed. */
export function HtmlView({ title, html }: HtmlViewProps) {
  return (
    <iframe
      title={title}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcDoc={PAGE_STYLE + html}
      style={{ border: 0, height: '60vh', background: 'white' }}
    />
  );
}
