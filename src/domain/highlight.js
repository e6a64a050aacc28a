import { foldSearchText } from './searchText';
import { normalizeText } from './text';

// Units that fold independently of their neighbours: a character with its marks and trailing spaces.
const CLUSTER = /[^][\p{M}ﾞﾟ]*[ \u3000]*/gu;
const PARTIAL_LATIN_WORD = /^[!-~]* /;
const MAX_UNCUT_LEAD_LENGTH = 24;
const CUT_LEAD_LENGTH = 10;

/** One flag for each UTF-16 unit of `line`: whether it is part of a match. */
function flagMatches(line, terms, fold) {
  let foldedLine = '';
  // For each unit of foldedLine, the range of `line` that produced it.
  const sourceRanges = [];
  for (const { 0: cluster, index } of line.matchAll(CLUSTER)) {
    foldedLine += fold(cluster);
    const range = { start: index, end: index + cluster.trimEnd().length };
    while (sourceRanges.length < foldedLine.length) sourceRanges.push(range);
  }

  const flags = Array(line.length).fill(false);
  for (const term of terms) {
    for (let offset = foldedLine.indexOf(term); offset >= 0; offset = foldedLine.indexOf(term, offset + term.length)) {
      flags.fill(true, sourceRanges[offset].start, sourceRanges[offset + term.length - 1].end);
    }
  }
  return flags;
}

function splitByFlags(line, flags) {
  const segments = [];
  flags.forEach((isMatch, index) => {
    if (isMatch === flags[index - 1]) segments[segments.length - 1].text += line[index];
    else segments.push({ text: line[index], isMatch });
  });
  return segments;
}

function cutLead(text) {
  const clusters = text.match(CLUSTER);
  if (clusters.length <= MAX_UNCUT_LEAD_LENGTH) return text;
  return `…${clusters.slice(-CUT_LEAD_LENGTH).join('').replace(PARTIAL_LATIN_WORD, '')}`;
}

/**
 * The first line of `text` that matches, cut so that the match is near its start, or null.
 *
 * @param parsedQuery The result of parseQuery.
 * @returns {{ text: string, isMatch: boolean }[] | null}
 */
export function findMatchExcerpt(text, { terms, isLiteral }) {
  const fold = isLiteral ? normalizeText : foldSearchText;
  const line = text.split('\n').find((candidate) => terms.some((term) => fold(candidate).includes(term)));
  if (line === undefined) return null;

  const segments = splitByFlags(line, flagMatches(line, terms, fold));
  if (segments.length > 1 && !segments[0].isMatch) segments[0].text = cutLead(segments[0].text);
  return segments;
}

export function joinSegments(segments) {
  return segments.map((segment) => segment.text).join('');
}
