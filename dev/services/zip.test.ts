import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createTestServices } from '../../test/fakes/createTestServices';
import { createZip } from './zip';

/** Holds a.txt ("first") and b.txt ("second"), with every size and offset in zip64 fields. */
const ZIP64_ARCHIVE_BASE64 = [
  'UEsDBC0AAAAIAIOIKV5X7nGS//////////8FABQAYS50eHQBABAABQAAAAAAAAAHAAAAAAAAAEvLLCouAQBQSwMELQAA',
  'AAgAg4gpXmkRH7b//////////wUAFABiLnR4dAEAEAAGAAAAAAAAAAgAAAAAAAAAK05Nzs9LAQBQSwECLQMtAAAACACD',
  'iCleV+5xkv//////////BQAUAAAAAAAAAAAAgAEAAAAAYS50eHQBABAABQAAAAAAAAAHAAAAAAAAAFBLAQItAy0AAAAI',
  'AIOIKV5pER+2//////////8FABwAAAAAAAAAAACAAf////9iLnR4dAEAGAAGAAAAAAAAAAgAAAAAAAAAPgAAAAAAAABQ',
  'SwYGLAAAAAAAAAAtAC0AAAAAAAAAAAACAAAAAAAAAAIAAAAAAAAAlgAAAAAAAAB9AAAAAAAAAFBLBgcAAAAAEwEAAAAA',
  'AAABAAAAUEsFBgAAAAACAAIAlgAAAH0AAAAAAA==',
].join('');

function setUpZip() {
  const { fileSystem } = createTestServices();
  const directory = fileSystem.dataDirectory;
  const archivePath = `${fileSystem.cacheDirectory}/archive.zip`;
  const readFile = async path => fileSystem.readBytes(path, 0, await fileSystem.getFileSize(path));
  return { fileSystem, directory, archivePath, readFile, zip: createZip(fileSystem) };
}

it('writes an archive that another reader can extract', async () => {
  const { fileSystem, directory, archivePath, readFile, zip } = setUpZip();
  const multiChunkText = 'line\n'.repeat(120_000);
  await fileSystem.createDirectory(`${directory}/photos`);
  await fileSystem.writeBytes(`${directory}/data.json`, strToU8(multiChunkText));
  await fileSystem.writeBytes(`${directory}/photos/1.jpg`, strToU8('pixels'));

  await zip.createArchive(directory, archivePath, { isCompressed: true });

  const entries = Object.entries(unzipSync(await readFile(archivePath)));
  expect(Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]))).toEqual({
    'data.json': multiChunkText,
    'photos/1.jpg': 'pixels',
  });
});

it('extracts a zip64 archive', async () => {
  const { fileSystem, directory, archivePath, readFile, zip } = setUpZip();
  await fileSystem.writeBytes(archivePath, Buffer.from(ZIP64_ARCHIVE_BASE64, 'base64'));

  await zip.extractArchive(archivePath, directory);

  expect(strFromU8(await readFile(`${directory}/a.txt`))).toBe('first');
  expect(strFromU8(await readFile(`${directory}/b.txt`))).toBe('second');
});

it('extracts only the named entries', async () => {
  const { fileSystem, directory, archivePath, zip } = setUpZip();
  await fileSystem.writeBytes(archivePath, zipSync({ a: strToU8('1'), b: strToU8('2') }));

  await zip.extractArchive(archivePath, directory, ['b']);

  expect(await fileSystem.listDirectory(directory)).toMatchObject([{ name: 'b' }]);
});

it('rejects a truncated archive', async () => {
  const { fileSystem, archivePath, zip } = setUpZip();
  await fileSystem.writeBytes(archivePath, zipSync({ a: strToU8('1') }).slice(0, -5));

  await expect(zip.listEntries(archivePath)).rejects.toThrow('No end of central directory record');
});

it('rejects an entry whose content does not match its CRC', async () => {
  const { fileSystem, directory, archivePath, zip } = setUpZip();
  const archive = Buffer.from(zipSync({ a: strToU8('original') }, { level: 0 }));
  archive.write('modified', archive.indexOf('original'));
  await fileSystem.writeBytes(archivePath, archive);

  await expect(zip.extractArchive(archivePath, directory)).rejects.toThrow('Entry a has CRC');
});

it('rejects an entry that resolves outside the output directory', async () => {
  const { fileSystem, directory, archivePath, zip } = setUpZip();
  await fileSystem.writeBytes(archivePath, zipSync({ '../a': strToU8('1') }));

  await expect(zip.extractArchive(archivePath, directory)).rejects.toThrow('resolves outside');
});
