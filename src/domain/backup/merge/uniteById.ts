import { indexById } from '../../collections';

/** Returns the local records in their order, followed by those that only the backup has. */
export function uniteById<Stored extends { id: string }>(
  localRecords: readonly Stored[],
  incomingRecords: readonly Stored[],
  handlers: {
    mergeBoth: (local: Stored, incoming: Stored) => Stored;
    mapLocal?: (local: Stored) => Stored;
    mapIncoming?: (incoming: Stored) => Stored;
  },
): Stored[] {
  const { mergeBoth, mapLocal = record => record, mapIncoming = record => record } = handlers;
  const localById = indexById(localRecords);
  const incomingById = indexById(incomingRecords);
  return [
    ...localRecords.map(local => {
      const incoming = incomingById.get(local.id);
      return incoming ? mergeBoth(local, incoming) : mapLocal(local);
    }),
    ...incomingRecords.filter(incoming => !localById.has(incoming.id)).map(mapIncoming),
  ];
}
