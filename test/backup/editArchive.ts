import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

type JsonObject = ReturnType<typeof JSON.parse>;

export function readJsonEntry(bytes: Uint8Array, entryName: string): JsonObject {
  return JSON.parse(strFromU8(unzipSync(bytes)[entryName] as Uint8Array));
}

/** Returns a well-formed, uncompressed zip file of the entries after `edit` has mutated them. */
export function editEntries(bytes: Uint8Array, edit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries, { level: 0 });
}

export function editManifest(bytes: Uint8Array, edit: (manifest: JsonObject) => void): Uint8Array {
  const manifest = readJsonEntry(bytes, 'manifest.json');
  edit(manifest);
  return editEntries(bytes, entries => {
    entries['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

export function editRecords(bytes: Uint8Array, edit: (records: JsonObject[]) => void): Uint8Array {
  const records: JsonObject[] = readJsonEntry(bytes, 'data.json');
  edit(records);
  const lines = records.map(record => JSON.stringify(record));
  return editEntries(bytes, entries => {
    entries['data.json'] = strToU8(`[\n${lines.join(',\n')}\n]\n`);
  });
}
