import { foldLetters } from './words';

/**
 * Patterns run on folded text. In their source a space stands for itself, line breaks are left
 * out, `<` and `>` mark the ends of a word, and `~3` allows up to three words in between.
 */
export function pattern(source: string, flags = ''): RegExp {
  const expanded = foldLetters(source.replace(/\n\s*/g, ''))
    .replace(/(?<!\(\?)</g, '(?<![\\p{L}\\p{N}])')
    .replaceAll('>', '(?![\\p{L}\\p{N}])')
    .replace(/~(\d)/g, '(?:[\\p{L}\\p{N}]+ ){0,$1}');
  return new RegExp(expanded, `u${flags}`);
}
