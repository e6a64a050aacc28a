import {
  isConfirmationWord,
  validateOrderBatchForm,
  validateOrderForm,
  validateShopForm,
} from '../../src/domain/formValidation';

function validateShop(values) {
  return validateShopForm({
    name: 'Aoi',
    reading: '',
    memo: '',
    ordersText: '',
    state: 'usual',
    photo: null,
    ...values,
  });
}

function validateOrder(values) {
  return validateOrderForm({ content: 'Miso', state: 'usual', memo: '', photo: null, ...values });
}

test.each(['', '  ', '　', '\u200B'])('rejects the blank name %j', (name) => {
  expect(validateShop({ name }).errors).toEqual({ name: { code: 'nameRequired' } });
});

test('trims the name', () => {
  expect(validateShop({ name: '　Aoi \n' }).values.name).toBe('Aoi');
});

test('composes decomposed characters', () => {
  expect(validateShop({ name: 'カ\u3099スト Cafe\u0301' }).values.name).toBe('ガスト Café');
});

test('keeps compatibility ideographs and half-width kana as typed', () => {
  expect(validateShop({ name: '\uFA19戸 ｶﾞｽﾄ' }).values.name).toBe('\uFA19戸 ｶﾞｽﾄ');
});

test.each([
  ['name', '𠮷', 60],
  ['reading', 'あ', 60],
  ['memo', '🍜', 500],
])('limits the %s in code points', (field, character, limit) => {
  expect(validateShop({ [field]: character.repeat(limit) }).errors).toEqual({});
  expect(validateShop({ [field]: character.repeat(limit + 1) }).errors).toEqual({
    [field]: { code: 'tooLong', limit },
  });
});

test.each(['まつや', 'マツヤ', 'ﾏﾂﾔﾃﾞﾘｰ', 'らーめん', 'サンサン・デリ', 'ゔぃら', 'めんや　こはく', 'めんや こはく'])(
  'accepts the reading %j',
  (reading) => {
    expect(validateShop({ reading }).errors).toEqual({});
  },
);

test.each(['matsuya', '松や', 'まつや1', '「まつや」'])('rejects the reading %j', (reading) => {
  expect(validateShop({ reading }).errors).toEqual({ reading: { code: 'kanaOnly' } });
});

test('stores a blank reading as null', () => {
  expect(validateShop({ reading: '　' }).values.reading).toBeNull();
});

test('stores the line breaks of a memo as LF', () => {
  expect(validateOrder({ memo: 'a\r\nb\u2028c' }).values.memo).toBe('a\nb\nc');
});

test('joins order content that was pasted on several lines', () => {
  expect(validateOrder({ content: 'Miso\r\n  ramen' }).values.content).toBe('Miso ramen');
});

test('rejects blank order content', () => {
  expect(validateOrder({ content: ' ' }).errors).toEqual({ content: { code: 'contentRequired' } });
});

test('rejects a batch without orders', () => {
  expect(validateOrderBatchForm({ ordersText: '\n' }).errors).toEqual({ ordersText: { code: 'ordersRequired' } });
});

test.each(['delete', 'DELETE', 'Ｄｅｌｅｔｅ', ' delete　', '“delete”', '「削除」', 'サクジョ'])(
  'accepts %j as the confirmation word',
  (text) => {
    expect(isConfirmationWord(text, ['delete', '削除', 'さくじょ'])).toBe(true);
  },
);

test.each(['', 'del', "don't delete"])('rejects %j as the confirmation word', (text) => {
  expect(isConfirmationWord(text, ['delete'])).toBe(false);
});
