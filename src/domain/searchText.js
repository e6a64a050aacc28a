import deburr from 'lodash/deburr';
import { cleanLine, normalizeText } from './text';

// Each pair is a variant kanji followed by its standard form.
const KANJI_PAIRS =
  '𠮷吉 髙高 﨑崎 嵜崎 麵麺 麪麺 邊辺 邉辺 齋斎 齊斉 澤沢 濱浜 濵浜 廣広 國国 櫻桜 龍竜 壽寿 德徳 惠恵 萬万 藏蔵 ' +
  '醬醤 嶋島 嶌島 冨富 眞真 黑黒 燒焼 驛駅 樂楽 龜亀 來来 榮栄 圓円 寶宝 與与 禮礼 條条 淺浅 瀧滝 瀨瀬 桒桑 栁柳 ' +
  '舘館 曾曽 鷄鶏 蠣蛎 餠餅 麥麦 鹽塩 當当 將将 豐豊 會会 莊荘 關関 團団 處処 藝芸 靑青 淸清 橫横 緖緒 鐵鉄';

const REPLACEMENTS = new Map([
  ...KANJI_PAIRS.split(' ').map((pair) => Array.from(pair)),
  ...['~', '〜', '〰', '∼'].map((waveDash) => [waveDash, 'ー']),
  // toLowerCase chooses the form of sigma by its position in the word.
  ['ς', 'σ'],
]);
const REPLACED_CHARACTER = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'gu');

// Apostrophes, middle dots, hyphens and variation selectors.
const IGNORED_CHARACTER = /['‘’ʼ`′・·•\-‐‒–—―−\uFE00-\uFE0F\u{E0100}-\u{E01EF}]/gu;
// "´", a common substitute for an apostrophe, as normalizeText leaves it.
const NORMALIZED_ACUTE_ACCENT = / \u0301/g;
// Spaces between Japanese words are optional. Between Latin words they are kept, so "tea" skips "white americano".
const SPACE_AFTER_JAPANESE = /([\u3041-\u30FF\u4E00-\u9FFF]) +/g;

function foldSpelling(normalizedText) {
  return deburr(normalizedText.replace(NORMALIZED_ACUTE_ACCENT, '').normalize('NFD'))
    .normalize('NFC')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS.get(character))
    .replace(IGNORED_CHARACTER, '')
    .replace(SPACE_AFTER_JAPANESE, '$1');
}

/** normalizeText, plus Latin accents, variant kanji, wave dashes and ignored punctuation. */
export function foldSearchText(text) {
  return foldSpelling(normalizeText(text));
}

/**
 * Splits `query` into folded terms. A query of ignored punctuation only would fold to nothing, so it is matched
 * literally instead (`isLiteral`), against normalizeText.
 */
export function parseQuery(query) {
  const words = normalizeText(cleanLine(query)).split(/\s+/).filter(Boolean);
  const terms = words.map(foldSpelling).filter(Boolean);
  const isLiteral = terms.length === 0;
  return { terms: [...new Set(isLiteral ? words : terms)], isLiteral };
}
