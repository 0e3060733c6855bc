import { indexById } from '../../collections';
import { getNameKey } from '../../text';
import { findUnusedName } from '../../uniqueText';

/**
 * Numbers each new or changed name, as in "Books (2)", if another record already has it in
 * `localRecords` and keeps it in `mergedRecords`.
 */
export function renameConflicts<
  Property extends 'name' | 'label',
  Named extends Record<Property | 'id', string>,
>(
  mergedRecords: readonly Named[],
  localRecords: readonly Named[],
  property: Property,
  maxLength: number,
): Named[] {
  const localById = indexById(localRecords);
  const hasLocalName = (record: Named) => localById.get(record.id)?.[property] === record[property];
  const getKey = (record: Named) => getNameKey(record[property]);
  const reservedKeys = new Set(mergedRecords.filter(hasLocalName).map(getKey));
  const usedKeys = new Set(mergedRecords.map(getKey));

  return mergedRecords.map(record => {
    if (hasLocalName(record) || !reservedKeys.has(getKey(record))) {
      return record;
    }
    const numberedName = findUnusedName(record[property], usedKeys, maxLength);
    usedKeys.add(getNameKey(numberedName));
    return { ...record, [property]: numberedName };
  });
}
