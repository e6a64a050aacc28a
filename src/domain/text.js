export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
const LINE_BREAKS_AND_TABS = new RegExp(`(?:${LINE_BREAK.source}|\\t)\\s*`, 'g');

// Control characters, zero-width space, word joiner, BOM and directional marks. Emoji sequences need U+200D.
const INVISIBLE_CHARACTERS = /[\0-\x08\x0E-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const DECOMPOSED_CHARACTER = /[^][\u0300-\u036F\u3099\u309A]{1,4}/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const BRACKETS_AND_QUOTES = /[\p{Ps}\p{Pe}\p{Pi}\p{Pf}"'`<>＂＇＜＞]/gu;

// Far beyond every field's limit. Longer text is refused anyway, so it is not worth cleaning.
const MAX_CLEANED_LENGTH = 20_000;

function cleanWith(text, separator, replacement) {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_CLEANED_LENGTH) return trimmedText;
  return (
    trimmedText
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(separator, replacement)
      // NFC on the whole string would also rewrite the compatibility ideographs that some shop names use.
      .replace(DECOMPOSED_CHARACTER, (character) => character.normalize('NFC'))
      .trim()
  );
}

/** Removes paste artifacts, converts line breaks to LF and trims. */
export function cleanText(text) {
  return cleanWith(text, LINE_BREAK, '\n');
}

/** Like cleanText, for a single-line field: line breaks and tabs become a space. */
export function cleanLine(text) {
  return cleanWith(text, LINE_BREAKS_AND_TABS, ' ');
}

/** Compares in code points. A code point is one or two UTF-16 units, so most inputs need no iteration. */
export function isWithinLength(text, maxLength) {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && Array.from(text).length <= maxLength;
}

export function truncateText(text, maxLength) {
  return isWithinLength(text, maxLength) ? text : `${Array.from(text).slice(0, maxLength).join('')}…`;
}

export function getFirstLine(text) {
  return text.split('\n', 1)[0];
}

/** Folds case, width and kana type. */
export function normalizeText(text) {
  // Equivalent to NFKC, which on iOS may leave half-width voiced kana decomposed.
  return text
    .normalize('NFKD')
    .normalize('NFC')
    .toLowerCase()
    .replace(KATAKANA, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}

export function removeBracketsAndQuotes(text) {
  return text.replace(BRACKETS_AND_QUOTES, '').trim();
}

// Hiragana, katakana, half-width kana, ー, ・ and spaces.
const READING = /^[\u3041-\u3096\u3099-\u309F\u30A1-\u30FF\uFF65-\uFF9F \u00A0\u3000]+$/;

export function isKanaReading(text) {
  return READING.test(text);
}

export function startsWithKanji(text) {
  return /^\p{Script=Han}/u.test(removeBracketsAndQuotes(text));
}
