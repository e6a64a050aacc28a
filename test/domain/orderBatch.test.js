import { parseOrderBatch } from '../../src/domain/orderBatch';

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['CR', '\r'],
  ['U+2028', '\u2028'],
  ['U+2029', '\u2029'],
])('splits on %s', (_, lineBreak) => {
  expect(parseOrderBatch(`Miso${lineBreak}Egg`)).toEqual({ contents: ['Miso', 'Egg'], errors: [] });
});

test('never splits on commas', () => {
  expect(parseOrderBatch('Latte, extra hot、氷なし').contents).toEqual(['Latte, extra hot、氷なし']);
});

test('trims full-width spaces and drops blank lines', () => {
  expect(parseOrderBatch('　味玉　\n　\n\n Egg\t').contents).toEqual(['味玉', 'Egg']);
});

test('drops invisible paste artifacts', () => {
  expect(parseOrderBatch('\uFEFFMiso\n\u200B\n\u200B・Egg').contents).toEqual(['Miso', 'Egg']);
});

test.each([
  ['・味玉', '味玉'],
  ['･味玉', '味玉'],
  ['• Fries', 'Fries'],
  ['\t◦\tFries', 'Fries'],
  ['* Fries', 'Fries'],
  ['- [ ] 替え玉', '替え玉'],
  ['[x] 替え玉', '替え玉'],
  ['☑️ 替え玉', '替え玉'],
  ['2. Latte', 'Latte'],
  ['2) Latte', 'Latte'],
  ['１．味玉', '味玉'],
  ['（３）味玉', '味玉'],
  ['3. 1.5倍盛り', '1.5倍盛り'],
])('drops the list marker of %j', (line, expectedContent) => {
  expect(parseOrderBatch(line).contents).toEqual([expectedContent]);
});

test.each(['1.5倍盛り', '１．５倍盛り', '-5℃ beer', '2 eggs', '+ egg', '○得セット', '[限定] つけ麺', '3番のボタン'])(
  'keeps %j whole',
  (line) => {
    expect(parseOrderBatch(line).contents).toEqual([line]);
  },
);

test('drops a line that is only a marker', () => {
  expect(parseOrderBatch('- [ ]\n・\n-').contents).toEqual([]);
});

test('accepts 120 code points outside the basic plane', () => {
  expect(parseOrderBatch('𠮷🍜'.repeat(60)).errors).toEqual([]);
});

test('reports an over-long line by its number, counting blank lines', () => {
  expect(parseOrderBatch(`Miso\n\n${'a'.repeat(121)}`).errors).toEqual([
    { code: 'lineTooLong', lineNumber: 3, limit: 120 },
  ]);
});

test('accepts 50 orders however many blank lines separate them', () => {
  expect(parseOrderBatch('Miso\n\n'.repeat(50)).errors).toEqual([]);
});

test('reports the line of the 51st order', () => {
  expect(parseOrderBatch(`\n${'Miso\n'.repeat(60)}`).errors).toEqual([
    { code: 'tooManyLines', lineNumber: 52, limit: 50 },
  ]);
});

test('refuses a paste of more than 5,000 lines, even if they hold no order', () => {
  expect(parseOrderBatch('-\n'.repeat(500_000)).errors).toEqual([
    { code: 'tooManyLines', lineNumber: 5001, limit: 50 },
  ]);
});
