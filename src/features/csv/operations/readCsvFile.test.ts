import { createTestContext } from '../../../../test/createTestContext';
import { readCsvFile } from './readCsvFile';

async function readDocument(context, document) {
  context.services.documentPicker.queueDocument({ name: 'gear.csv', ...document });
  return readCsvFile(context, await context.services.documentPicker.pickDocument());
}

it('refuses a file over 25 MB before copying it', async () => {
  const document = { name: 'gear.csv', byteCount: 25_000_001, copyTo: jest.fn() };

  await expect(readCsvFile(await createTestContext(), document)).rejects.toThrow('csvFileTooLarge');
  expect(document.copyTo).not.toHaveBeenCalled();
});

it('refuses a file over 25 MB before reading it when the picker reports no size', async () => {
  const context = await createTestContext();
  const readBytes = jest.spyOn(context.services.fileSystem, 'readBytes');
  const document = { content: new Uint8Array(25_000_001), byteCount: null };

  await expect(readDocument(context, document)).rejects.toThrow('csvFileTooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['an empty file', '', 'csvNoRows'],
  ['a workbook', 'PK\x03\x04', 'csvNotText'],
])('refuses %s', async (_description, content, code) => {
  await expect(readDocument(await createTestContext(), { content })).rejects.toThrow(code);
});

it('removes its copy of the file', async () => {
  const context = await createTestContext();

  await readDocument(context, { content: 'Name\nPan' });

  expect(context.services.fileSystem.listFiles('/sandbox/cache')).toEqual([]);
});
