import pickBy from 'lodash/pickBy';
import { MAX_LENGTHS } from './notebook';
import { parseOrderBatch } from './orderBatch';
import { cleanLine, cleanText, isKanaReading, isWithinLength, normalizeText, removeBracketsAndQuotes } from './text';

// Each validator takes raw form values and returns { values, errors }: the cleaned values, and for each invalid
// field an object whose `code` selects the message under `validation` in the i18n strings.

function checkLength(text, limit) {
  return isWithinLength(text, limit) ? null : { code: 'tooLong', limit };
}

function checkReading(reading) {
  if (!reading) return null;
  return checkLength(reading, MAX_LENGTHS.reading) ?? (isKanaReading(reading) ? null : { code: 'kanaOnly' });
}

export function validateShopForm({ name, reading, memo, ordersText, state, photo }) {
  const batch = parseOrderBatch(ordersText);
  const values = {
    name: cleanLine(name),
    reading: cleanLine(reading) || null,
    memo: cleanText(memo),
    contents: batch.contents,
    state,
    photo,
  };
  const errors = pickBy({
    name: values.name ? checkLength(values.name, MAX_LENGTHS.name) : { code: 'nameRequired' },
    ordersText: batch.errors[0],
    reading: checkReading(values.reading),
    memo: checkLength(values.memo, MAX_LENGTHS.memo),
  });
  return { values, errors };
}

export function validateOrderBatchForm({ ordersText, state }) {
  const { contents, errors } = parseOrderBatch(ordersText);
  return {
    values: { contents, state },
    errors: pickBy({ ordersText: contents.length > 0 ? errors[0] : { code: 'ordersRequired' } }),
  };
}

export function validateOrderForm({ content, state, memo, photo }) {
  const values = { content: cleanLine(content), state, memo: cleanText(memo), photo };
  const errors = pickBy({
    content: values.content ? checkLength(values.content, MAX_LENGTHS.content) : { code: 'contentRequired' },
    memo: checkLength(values.memo, MAX_LENGTHS.memo),
  });
  return { values, errors };
}

const MAX_CONFIRMATION_LENGTH = 40;

/** Ignores case, width, kana type and surrounding quotes. `words` are lowercase, with kana as hiragana. */
export function isConfirmationWord(text, words) {
  if (!isWithinLength(text, MAX_CONFIRMATION_LENGTH)) return false;
  return words.includes(removeBracketsAndQuotes(normalizeText(cleanLine(text))));
}
