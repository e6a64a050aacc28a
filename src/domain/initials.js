import { removeBracketsAndQuotes } from './text';

// Hermes has no Intl.Segmenter. Matches a flag, or a character with its marks, modifiers, tags and joined emoji.
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}ﾞﾟ\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*)/u;
const LATIN_START = /^\p{Script=Latin}/u;

function getFirstGrapheme(text) {
  return text.match(FIRST_GRAPHEME)?.[0] ?? '';
}

/** One character for a Japanese name, up to two for a Latin one. */
export function getInitials(name) {
  const text = removeBracketsAndQuotes(name) || name;
  if (!LATIN_START.test(text)) return getFirstGrapheme(text);
  return text
    .split(/\s+/)
    .filter((word) => LATIN_START.test(word))
    .slice(0, 2)
    .map((word) => getFirstGrapheme(word.normalize('NFKC').toUpperCase()))
    .join('');
}
