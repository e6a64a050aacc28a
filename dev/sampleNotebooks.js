import { ORDER_STATES } from '../src/domain/notebook';
import { buildNotebook, buildOrder, buildShop, getTimestampAfter } from '../test/support/builders';

// Invented shops. Each order is [content, memo, photoId]; `viewedDay` orders Recently viewed.
const SAMPLE_SHOPS = [
  {
    name: '麺屋こはく',
    reading: 'めんやこはく',
    memo: '食券制・現金のみ・月曜休み',
    pinned: true,
    viewedDay: 60,
    usual: [['味噌ラーメン 麺かため', '食券: 小ラーメン\nコール: ニンニク少なめ', 'ramen'], ['味玉＋半ライス']],
    next: [['辛つけ麺', '夏季限定'], ['焼き餃子']],
    tried: [['塩ラーメン', '少しあっさり\nask for more green onion']],
  },
  {
    name: 'Harbor Coffee',
    memo: 'Bring the tumbler for 30 yen off',
    photoId: 'coffee',
    pinned: true,
    viewedDay: 59,
    usual: [['Oat flat white, extra hot', 'Double shot before 9'], ['Cardamom bun'], ['Cold brew, no ice']],
    next: [['Yuzu tonic espresso']],
  },
  {
    name: 'さくら食堂',
    reading: 'さくらしょくどう',
    viewedDay: 58,
    usual: [['さば味噌煮定食', 'ごはん少なめ'], ['冷奴']],
    tried: [['チキン南蛮定食']],
  },
  {
    name: 'あおい亭',
    photoId: 'storefront',
    viewedDay: 57,
    usual: [['唐揚げ定食 ごはん少なめ']],
    next: [['カキフライ定食']],
  },
  { name: 'Taco Verde', viewedDay: 56, usual: [['Al pastor ×3', 'no onions, extra lime']], tried: [['Fish taco']] },
  { name: 'Café Lune', viewedDay: 55, usual: [['Croque madame']], next: [['French onion soup']] },
  { name: 'Onion Bros Burgers', usual: [['Double cheese, no pickles']] },
  { name: 'カレーの森', reading: 'かれーのもり', usual: [['ポークカレー 3辛', 'らっきょう多め', 'curry']] },
  { name: '立ち食いそば 月見', reading: 'たちぐいそば つきみ', usual: [['かき揚げそば'], ['いなり 1個']] },
  { name: 'サンサン・デリ', next: [['ローストビーフサンド']] },
  { name: "Joe's Diner", memo: 'Breakfast until 11', usual: [['Two eggs over easy, rye toast']] },
  { name: '喫茶 木もれび', reading: 'きっさ こもれび' },
];

function repeatToLength(text, length) {
  return Array.from(text.repeat(length)).slice(0, length).join('').trim();
}

const LONG_JAPANESE = '特製濃厚魚介豚骨つけ麺大盛り味玉トッピング';
const LONG_ENGLISH = 'Extra large caramel macchiato with oat milk and two pumps of vanilla, ';

function createLongShop(text, fields) {
  const longOrder = [repeatToLength(text, 120), repeatToLength(`${text}\n`, 500)];
  return {
    name: repeatToLength(text, 60),
    memo: repeatToLength(text, 500),
    usual: [longOrder],
    next: [longOrder],
    ...fields,
  };
}

const LONGEST_SHOPS = [
  createLongShop(LONG_JAPANESE, { pinned: true, viewedDay: 3 }),
  createLongShop(LONG_ENGLISH, { photoId: 'coffee', viewedDay: 2 }),
  createLongShop('W', { viewedDay: 1 }),
  { name: '👨‍👩‍👧‍👦 𠮷田屋', usual: Array.from({ length: 500 }, (_, index) => [`日替わり定食 ${index + 1}番`]) },
];

function createNotebook(shopDefinitions) {
  const shops = [];
  const orders = [];
  shopDefinitions.forEach((definition, index) => {
    const { viewedDay, usual, next, tried, ...fields } = definition;
    const shopId = `shop-${index}`;
    const lastViewedAt = viewedDay ? getTimestampAfter(viewedDay) : null;
    shops.push(
      buildShop({ id: shopId, manualOrder: index, createdAt: getTimestampAfter(index), lastViewedAt, ...fields }),
    );
    for (const state of ORDER_STATES) {
      definition[state]?.forEach(([content, memo = '', photoId = null], position) => {
        orders.push(buildOrder({ id: `order-${orders.length}`, shopId, content, memo, photoId, state, position }));
      });
    }
  });
  return buildNotebook({ shops, orders });
}

export const createSampleNotebook = () => createNotebook(SAMPLE_SHOPS);

/** Every text field at its maximum length, and a shop with 500 orders. */
export const createLongestNotebook = () => createNotebook(LONGEST_SHOPS);
