// `field` is 'position' for orders and 'manualOrder' for shops.

export function getNextPosition(records, field) {
  return records.reduce((nextPosition, record) => Math.max(nextPosition, record[field] + 1), 0);
}

/**
 * Moves one record of the sorted `section` to `toIndex`. The section's existing values of `field` are redistributed,
 * so records outside the moved range keep their identity. updatedAt is unchanged: a reorder is not an edit, and must
 * not win over a real edit when a backup is merged.
 */
export function moveWithinSection(records, section, { id, toIndex, field }) {
  const sectionIds = section.map((record) => record.id).filter((sectionId) => sectionId !== id);
  sectionIds.splice(Math.max(toIndex, 0), 0, id);

  const positionsById = new Map();
  let position = -Infinity;
  sectionIds.forEach((sectionId, index) => {
    position = section[index][field] > position ? section[index][field] : position + 1;
    positionsById.set(sectionId, position);
  });

  return records.map((record) => {
    const newPosition = positionsById.get(record.id) ?? record[field];
    return newPosition === record[field] ? record : { ...record, [field]: newPosition };
  });
}
