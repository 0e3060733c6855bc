import { Buffer } from 'node:buffer';

import { strToU8, zipSync } from 'fflate';

import {
  listStagingFiles,
  readStoredData,
  restoreBytes,
  writeJpegPhoto,
} from '../../../../test/backup/backupSteps';
import { editEntries, editManifest, editRecords } from '../../../../test/backup/editArchive';
import { buildField, insertCategory, insertItem } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { FIXTURE_PASSWORD, readFixture } from '../../../../test/fixtures/readFixture';
import { createId } from '../../../domain/id';

const plainBytes = readFixture('backup-v1.ist');
const encryptedBytes = readFixture('backup-v1-encrypted.ist');

let device;
beforeEach(async () => {
  device = await createTestContext();
  const tools = await insertCategory(device, 'Tools', [buildField('Photos', 'photo')]);
  await insertItem(device, tools, { Title: 'Drill', Photos: [await writeJpegPhoto(device)] });
});

async function expectRefusal(bytes, code, password = FIXTURE_PASSWORD) {
  const storedData = await readStoredData(device);

  await expect(restoreBytes(device, bytes, { mode: 'replace', password })).rejects.toMatchObject({
    code,
  });

  expect(await readStoredData(device)).toEqual(storedData);
  expect(listStagingFiles(device)).toEqual([]);
}

it.each(['wrong', ''])('refuses the password %j', password =>
  expectRefusal(encryptedBytes, 'backupWrongPassword', password),
);

it('refuses a newer format, whatever else its manifest holds', () =>
  expectRefusal(zipSync({ 'manifest.json': strToU8('{"formatVersion":2}') }), 'backupNewerFormat'));

it.each([
  ['an empty file', new Uint8Array()],
  ['a photo', readFixture('photo-1.jpg')],
  ['a zip file without a manifest', zipSync({ 'notes.txt': strToU8('text') })],
  ['the manifest of another app', zipSync({ 'manifest.json': strToU8('{"name":"Other"}') })],
])('does not recognize %s', (_, bytes) => expectRefusal(bytes, 'backupNotRecognized'));

function alterStoredText() {
  const bytes = Buffer.from(editEntries(plainBytes, () => undefined));
  bytes.write('Fuji', bytes.indexOf('Guji'));
  return bytes;
}

it.each([
  ['a truncated file', () => plainBytes.slice(0, -40)],
  ['altered text that fails its checksum', alterStoredText],
  [
    'altered ciphertext',
    () => editEntries(encryptedBytes, entries => (entries['data.json'][40] ^= 1)),
  ],
  ['a missing data.json', () => editEntries(plainBytes, entries => delete entries['data.json'])],
  ['a missing item', () => editRecords(plainBytes, records => records.pop())],
  [
    'an encrypted flag without parameters',
    () => editManifest(plainBytes, manifest => (manifest.encrypted = true)),
  ],
  [
    'a billion iterations',
    () => editManifest(encryptedBytes, ({ encryption }) => (encryption.iterationCount = 1e9)),
  ],
])('reports %s as damaged', (_, createBytes) => expectRefusal(createBytes(), 'backupDamaged'));

it('refuses an entry name that leaves the archive', () => {
  const bytes = editEntries(plainBytes, entries => (entries['../escaped.txt'] = strToU8('text')));

  return expectRefusal(bytes, 'backupUnsafeEntry');
});

describe('invalid records', () => {
  function editCoffee(edit) {
    return editRecords(plainBytes, records => {
      const category = records.find(record => record.kind === 'category');
      const [item, otherItem] = records.filter(record => record.kind === 'item');
      const getValue = label =>
        item.values[category.fields.find(field => field.label === label).id];
      edit({ records, category, item, otherItem, getValue });
    });
  }

  it.each([
    ['a missing header', ({ records }) => records.shift()],
    ['an unknown kind', ({ records }) => records.push({ kind: 'note' })],
    ['two categories with one name', ({ category }) => (category.name = 'books')],
    ['a category without a title field', ({ category }) => category.fields.reverse()],
    ['an item of an unknown category', ({ item }) => (item.categoryId = createId())],
    ['an item without a title', ({ item, category }) => delete item.values[category.fields[0].id]],
    ['two items with one id', ({ item, otherItem }) => (otherItem.id = item.id)],
    [
      'a value of an unknown field',
      ({ item, getValue }) => (item.values[createId()] = getValue('Notes')),
    ],
    ['a value of the wrong type', ({ getValue }) => (getValue('Notes').type = 'dropdown')],
    ['an impossible date', ({ getValue }) => (getValue('Bought').valueDate = '2027-02-30')],
    ['a negative amount', ({ getValue }) => (getValue('Price').valueNumber = '-1')],
    [
      'a URL with another scheme',
      ({ getValue }) => (getValue('Website').valueText = 'ftp://example.com'),
    ],
    ['a repeated tag', ({ getValue }) => getValue('Tags').valueList.push('Filter')],
    ['a photo id that is a path', ({ getValue }) => (getValue('Photos').photos[0].id = '../photo')],
    ['a change of an unknown field', ({ item }) => (item.changeLog[0].fieldId = createId())],
    [
      'two entries with one id',
      ({ item }) => (item.repeatEntries[1].id = item.repeatEntries[0].id),
    ],
  ])('refuses %s', (_, edit) => expectRefusal(editCoffee(edit), 'backupInvalidRecords'));
});

describe('limits', () => {
  const buildEntry = (name, byteCount) => ({ name, isDirectory: false, byteCount });

  /** Declares entries in the archive's directory that would be too large to build. */
  function declareEntries(declaredEntries) {
    const { listEntries } = device.services.zip;
    jest.spyOn(device.services.zip, 'listEntries').mockImplementation(async path => {
      const manifestEntry = (await listEntries(path)).find(({ name }) => name === 'manifest.json');
      return [manifestEntry].concat(declaredEntries);
    });
  }

  it.each([
    ['backupDataTooLarge', () => [buildEntry('data.json', 1024 ** 3 + 1)]],
    ['backupPhotoTooLarge', () => [buildEntry('photos/a.jpg', 32 * 1024 ** 2 + 1)]],
    ['backupTooManyEntries', () => Array(500_000).fill(buildEntry('photos/a.jpg', 1))],
  ])('reports %s', (code, buildEntries) => {
    declareEntries(buildEntries());

    return expectRefusal(plainBytes, code);
  });

  it('refuses a record over 16 MiB', () => {
    const bytes = editRecords(
      plainBytes,
      ([header]) => (header.padding = 'x'.repeat(16 * 1024 ** 2)),
    );

    return expectRefusal(bytes, 'backupRecordTooLarge');
  });

  it('refuses data that would not fit in the free space', () => {
    device.services.fileSystem.setFreeSpace(100 * 1024 ** 2);
    declareEntries([buildEntry('data.json', 200 * 1024 ** 2)]);

    return expectRefusal(plainBytes, 'storageFull');
  });

  it('refuses an entry that is larger than it declares', () => {
    declareEntries([buildEntry('data.json', 10)]);

    return expectRefusal(plainBytes, 'backupDamaged');
  });
});
