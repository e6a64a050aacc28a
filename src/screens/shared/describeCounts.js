/** For example { orders: 5, photos: 2 } gives "5 orders and 2 photos". Takes up to two counts, and omits a zero. */
export function describeCounts(t, counts) {
  const [first, second] = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => t(`counts.${noun}`, { count }));
  return second ? t('counts.pair', { first, second }) : first;
}
