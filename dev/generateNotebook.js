import { buildNotebook, buildOrder, buildShop } from '../test/support/builders';

const ORDERS_PER_SHOP = 10;

const JAPANESE = {
  nameStarts:
    '麺屋:めんや 喫茶:きっさ 食堂:しょくどう 炭火焼:すみびやき 鮨:すし カフェ:かふぇ ビストロ:びすとろ 中華:ちゅうか'.split(
      ' ',
    ),
  nameEnds: (
    'こはく:こはく 青葉:あおば 𠮷田:よしだ ひだまり:ひだまり 髙橋:たかはし ルナ:るな 三日月:みかづき 銀河:ぎんが ' +
    '若竹:わかたけ ﾎﾟﾗﾘｽ:ぽらりす 椿:つばき 海風:うみかぜ'
  ).split(' '),
  dishes:
    '味噌ラーメン 醤油ら〜めん つけ麺 唐揚げ定食 カツカレー 親子丼 天ざるそば ナポリタン 麻婆豆腐 焼き餃子 カフェラテ'.split(
      ' ',
    ),
  options: '大盛り 麺かため ネギ抜き 味玉追加 ごはん少なめ ３辛 氷なし セット'.split(' '),
  memos: ['食券は左上のボタン', '平日ランチのみ\nスープおかわり自由', 'コール: ニンニク少なめ', '現金のみ・火曜休み'],
};
const ENGLISH = {
  nameStarts: ['Harbor', 'Café', "Joe's", 'Golden', 'Little', 'Union', 'Maple', 'The Rusty'],
  nameEnds: ['Diner', 'Coffee', 'Lune', 'Noodle Bar', 'Taquería', 'Bakery', 'Grill', 'Deli', 'Kitchen'],
  dishes: ['Flat white', 'Cheeseburger', 'Pad thai', 'Crème brûlée', 'Caesar salad', 'Fish tacos', 'Onion soup', 'BLT'],
  options: ['extra hot', 'no pickles', 'with oat milk', 'large', 'dressing on the side', '×2', 'to go'],
  memos: ['no onions, extra lime', 'Ask for the lunch price\nBefore 2 pm only', 'Cash only', 'Too salty last time'],
};

/** A linear congruential generator of numbers in [0, 1). */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** A seeded notebook of mixed Japanese and English shops, with ten orders each, stored in no particular order. */
export function generateNotebook(shopCount, seed) {
  const random = createRandom(seed);
  const pickOne = (values) => values[Math.floor(random() * values.length)];
  const createId = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickOne('0123456789abcdef'));
  const createTimestamp = () => new Date(Date.UTC(2024, 0) + random() * 6e10).toISOString();

  /** One record in three has been edited since it was created. */
  function createTimestamps() {
    const [createdAt, editedAt] = [createTimestamp(), createTimestamp()].sort();
    return { createdAt, updatedAt: random() < 1 / 3 ? editedAt : createdAt };
  }

  const shops = [];
  const orders = [];
  for (let index = 0; index < shopCount; index += 1) {
    const words = random() < 0.6 ? JAPANESE : ENGLISH;
    const pickMemo = () => (random() < 0.4 ? pickOne(words.memos) : '');
    const nameParts = [pickOne(words.nameStarts), pickOne(words.nameEnds)].map((part) => part.split(':'));
    const shop = buildShop({
      id: createId(),
      name: `${nameParts.map(([name]) => name).join(' ')} ${index + 1}`,
      reading: words === JAPANESE && random() < 0.7 ? nameParts.map(([, reading]) => reading).join('') : null,
      memo: pickMemo(),
      pinned: index < 3,
      manualOrder: index,
      lastViewedAt: random() < 0.8 ? createTimestamp() : null,
      ...createTimestamps(),
    });
    shops.push(shop);

    for (let position = 0; position < ORDERS_PER_SHOP; position += 1) {
      const timestamps = createTimestamps();
      const order = buildOrder({
        id: createId(),
        shopId: shop.id,
        content: `${pickOne(words.dishes)} ${pickOne(words.options)}`,
        state: ['usual', 'usual', 'next', 'next'][position] ?? pickOne(['next', 'tried', 'tried']),
        memo: pickMemo(),
        position,
        stateChangedAt: timestamps.updatedAt,
        ...timestamps,
      });
      orders.push(order);
    }
  }
  orders.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return buildNotebook({ shops, orders });
}
