import { foldSearchText, normalizeSearchText } from './searchText';

// Units that fold independently: a character with its marks and, after a non-ASCII character, its trailing spaces.
const CLUSTER = /[\0-\x7F]\p{M}*|[^][\p{M}ﾞﾟ]*[ \u3000]*/gu;
const PARTIAL_LATIN_WORD = /^[!-~]* /;
const EXCERPT_LEAD_LENGTH = 12;

/**
 * Splits `text` into runs that do or do not match.
 *
 * @param parsedQuery The result of parseQuery.
 * @returns {{ text: string, isMatch: boolean }[]}
 */
export function splitByMatches(text, { terms, isLiteral }) {
  const clusters = text.match(CLUSTER) ?? [];
  const foldedClusters = clusters.map(isLiteral ? normalizeSearchText : foldSearchText);
  const foldedText = foldedClusters.join('');
  const clusterIndexByOffset = foldedClusters.flatMap((folded, index) => Array(folded.length).fill(index));

  const matchFlags = clusters.map(() => false);
  for (const term of terms) {
    for (let offset = foldedText.indexOf(term); offset >= 0; offset = foldedText.indexOf(term, offset + term.length)) {
      matchFlags.fill(true, clusterIndexByOffset[offset], clusterIndexByOffset[offset + term.length - 1] + 1);
    }
  }

  const segments = [];
  clusters.forEach((cluster, index) => {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === matchFlags[index]) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch: matchFlags[index] });
  });
  return segments;
}

/** The segments of the first line of `text` that matches, cut so that the match is near the start, or null. */
export function findMatchExcerpt(text, parsedQuery) {
  for (const line of text.split('\n')) {
    const segments = splitByMatches(line, parsedQuery);
    if (!segments.some((segment) => segment.isMatch)) continue;

    const leadClusters = segments[0].isMatch ? [] : segments[0].text.match(CLUSTER);
    if (leadClusters.length > EXCERPT_LEAD_LENGTH * 2) {
      const lead = leadClusters.slice(-EXCERPT_LEAD_LENGTH).join('');
      segments[0].text = `…${lead.replace(PARTIAL_LATIN_WORD, '')}`;
    }
    return segments;
  }
  return null;
}

export function joinSegments(segments) {
  return segments.map((segment) => segment.text).join('');
}
