import type { TextLimit } from './capabilities';

const graphemes = new Intl.Segmenter();

export function measure(text: string, unit: TextLimit['unit']): number {
  return unit === 'utf8' ? Buffer.byteLength(text) : text.length;
}

function fittingLength(pieces: Iterable<string>, { limit, unit }: TextLimit): number {
  let [size, length] = [0, 0];
  for (const piece of pieces) {
    size += measure(piece, unit);
    if (size > limit) break;
    length += piece.length;
  }
  return length;
}

/** Where to end the first piece: after a line, sentence or word if one is near, else a grapheme. */
function firstCut(text: string, rule: TextLimit): number {
  const head = text.slice(0, rule.limit + 2);
  const clusters = Array.from(graphemes.segment(head), ({ segment }) => segment);
  // A single grapheme past the limit can only be cut between its code points.
  const most = fittingLength(clusters, rule) || fittingLength(head, rule);
  if (most === text.length) return most;
  for (const boundary of [/^\r?\n$/, /^[。！？]$/, /^\s$/]) {
    let [end, cut] = [0, 0];
    for (const cluster of clusters) {
      end += cluster.length;
      if (end <= most && boundary.test(cluster)) cut = end;
    }
    if (cut > most / 2) return cut;
  }
  return most;
}

/** Cuts text into pieces within the limit. Only the white space at each cut is dropped. */
export function splitText(text: string, rule: TextLimit): string[] {
  const pieces: string[] = [];
  let rest = text.trim();
  while (measure(rest, rule.unit) > rule.limit) {
    const cut = firstCut(rest, rule);
    pieces.push(rest.slice(0, cut).trimEnd());
    rest = rest.slice(cut).trimStart();
  }
  return rest ? [...pieces, rest] : pieces;
}
