import { MAX_LENGTHS } from './notebook';
import { cleanLine, isWithinLength, LINE_BREAK } from './text';

const MAX_BATCH_SIZE = 50;
// Blank lines included. This bounds the work on a huge paste.
const MAX_LINE_COUNT = 5000;

// A symbol that can also start an order, as in "-5℃ beer" or "○得セット", is a bullet only before whitespace.
const BULLET = /^(?:[・･•◦‣⁃▪☐☑☒✅]\uFE0F?|[-*–—－＊·●○■□◆◇✓✔]\uFE0F?(?=\s|$))\s*/;
// "2. Latte", "２．味玉" and "(2) Latte", but not the decimal in "1.5倍盛り".
const LIST_NUMBER = /^(?:[0-9０-９]{1,3}[.．](?![0-9０-９])|[(（]?[0-9０-９]{1,3}[)）])\s*/;
const CHECKBOX = /^\[[ xX]?\]\s*/;

function removeListMarkers(line) {
  return line.replace(BULLET, '').replace(LIST_NUMBER, '').replace(CHECKBOX, '');
}

/**
 * Parses one order per line. Parsing stops at the first order beyond MAX_BATCH_SIZE.
 *
 * @returns {{ contents: string[], errors: { code: string, lineNumber: number, limit: number }[] }}
 *   `lineNumber` is 1-based and counts blank lines, as the user sees them.
 */
export function parseOrderBatch(text) {
  const contents = [];
  const errors = [];
  const lines = text.trimEnd().split(LINE_BREAK, MAX_LINE_COUNT + 1);

  for (let index = 0; index < lines.length; index += 1) {
    const content = removeListMarkers(cleanLine(lines[index]));
    if (index === MAX_LINE_COUNT || (content && contents.length === MAX_BATCH_SIZE)) {
      errors.push({ code: 'tooManyLines', lineNumber: index + 1, limit: MAX_BATCH_SIZE });
      break;
    }
    if (!isWithinLength(content, MAX_LENGTHS.content)) {
      errors.push({ code: 'lineTooLong', lineNumber: index + 1, limit: MAX_LENGTHS.content });
    }
    if (content) contents.push(content);
  }
  return { contents, errors };
}
