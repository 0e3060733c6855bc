/** Stands in for `Map.groupBy`, which Hermes lacks. */
export function groupBy<Element, Key>(
  elements: Iterable<Element>,
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) {
      group.push(element);
    } else {
      groups.set(key, [element]);
    }
  }
  return groups;
}

export function indexById<Element extends { id: string }>(
  elements: readonly Element[],
): Map<string, Element> {
  return new Map(elements.map(element => [element.id, element]));
}

/** Looks up a key whose absence is a programming error. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Map has no entry for key ${String(key)}`);
  }
  return value;
}

/** Several times faster than `Object.fromEntries`, which matters for the values of many items. */
export function mapProperties<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input) => Output,
): Record<string, Output> {
  const result: Record<string, Output> = {};
  for (const key of Object.keys(record)) {
    result[key] = mapValue(record[key] as Input);
  }
  return result;
}

/** Like `flat()`, which tests each element and so slows a bulk write. */
export function concatenateArrays<Element>(arrays: readonly (readonly Element[])[]): Element[] {
  const elements: Element[] = [];
  for (const array of arrays) {
    for (const element of array) elements.push(element);
  }
  return elements;
}

export function splitIntoBatches<Element>(
  elements: readonly Element[],
  batchSize: number,
): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / batchSize) }, (_, index) =>
    elements.slice(index * batchSize, (index + 1) * batchSize),
  );
}
