import {
  buildAmount,
  buildField,
  buildItemRecord,
  insertCategory,
  insertItem,
  insertItemRecords,
  writePhoto,
} from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { decodeJpeg, encodeJpeg } from '../../../../test/fakes/jpeg';
import { getPdfSource, getPdfText, listPdfImages } from '../../../../test/pdf/renderedPdf';
import { setTimeZone } from '../../../../test/timeZone';
import { createId } from '../../../domain/id';
import { discardPhotoFiles } from '../../photos/operations/photoFiles';
import { exportItemsPdf } from './exportItemsPdf';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

/** Stores one item per element of `valuesPerItem`, and returns their ids. */
async function insertItems(fields, valuesPerItem, overrides = {}) {
  const category = await insertCategory(context, 'Things', fields);
  const records = valuesPerItem.map(values =>
    buildItemRecord(category, { Title: 'Kettle', ...values }, overrides),
  );
  await insertItemRecords(context, records);
  return records.map(record => record.id);
}

function writePhotos(photoCount) {
  return Promise.all(
    Array.from({ length: photoCount }, (_, index) =>
      writePhoto(context, encodeJpeg({ comment: `photo ${index}` })),
    ),
  );
}

function insertPhotoItems(...photosPerItem) {
  return insertItems(
    [buildField('Photos', 'photo')],
    photosPerItem.map(photos => ({ Photos: photos })),
  );
}

describe('one item', () => {
  it.each([
    ['text', 'Descale monthly', 'Descale monthly'],
    ['tags', ['kitchen', 'gift'], 'kitchen gift'],
    ['amount', buildAmount(4500, 'KRW'), '₩4,500'],
    ['amount', buildAmount(980, 'JPY'), '¥980'],
    ['amount', buildAmount(1249.99, 'USD'), '$1,249.99'],
    ['number', -1.5, '-1.5'],
    ['alertDate', '2027-06-30', 'Jun 30, 2027'],
    ['phone', '+1 555 0100', '+1 555 0100'],
    ['email', 'shop@example.com', 'shop@example.com'],
    ['url', 'https://example.com/?a=1&b=2', 'https://example.com/?a=1&b=2'],
    ['dropdown', 'Used', 'Used (removed)'],
    ['switch', true, 'On'],
    ['checkbox', false, 'No'],
  ])('prints the %s value %j as %s', async (type, value, expected) => {
    const itemIds = await insertItems([buildField('Value', type)], [{ Value: value }]);

    await exportItemsPdf(context, itemIds);

    expect(getPdfText(context)).toContain(`Value ${expected}`);
  });

  it('prints a date picked in Seoul as the same day in Los Angeles', async () => {
    setTimeZone('Asia/Seoul');
    const itemIds = await insertItems([buildField('Bought', 'date')], [{ Bought: '2027-03-01' }]);
    setTimeZone('America/Los_Angeles');

    await exportItemsPdf(context, itemIds);

    expect(getPdfText(context)).toContain('Bought Mar 1, 2027');
  });

  it('omits an empty field', async () => {
    await exportItemsPdf(context, await insertItems([buildField('Notes', 'text')], [{}]));

    expect(getPdfText(context)).not.toContain('Notes');
  });

  it('prints the value of the latest entry beside the initial value', async () => {
    const itemIds = await insertItems(
      [buildField('Price', 'amount', { isRepeatable: true })],
      [{ Price: 5 }],
      { entries: [{ day: '2027-01-08', values: { Price: 7 } }] },
    );

    await exportItemsPdf(context, itemIds);

    expect(getPdfText(context)).toContain('Price · Latest entry $7.00 Initially $5.00');
  });

  it('names the file after the title', async () => {
    const file = await exportItemsPdf(context, await insertItems([], [{ Title: '../김치 50%' }]));

    expect(file.path).toMatch(/^\/sandbox\/cache\/exports\/[\w-]+\/김치 50\.pdf$/);
  });

  it('rejects an item that no longer exists', async () => {
    await expect(exportItemsPdf(context, [createId()])).rejects.toMatchObject({
      code: 'itemNotFound',
    });
  });
});

describe('a selection', () => {
  it('lists items in the order of itemIds', async () => {
    const kettle = await insertItem(context, await insertCategory(context, 'Things'), {
      Title: 'Kettle',
    });
    const kokoro = await insertItem(context, await insertCategory(context, 'Books'), {
      Title: 'Kokoro',
    });

    await exportItemsPdf(context, [kokoro.id, kettle.id]);

    expect(getPdfText(context)).toContain('1 Kokoro Books 2 Kettle Things');
  });

  it('prints one total per currency', async () => {
    const itemIds = await insertItems(
      [buildField('Price', 'amount')],
      [{ Price: 10 }, { Price: 2.5 }, { Price: buildAmount(20, 'EUR') }],
    );

    await exportItemsPdf(context, itemIds);

    expect(getPdfText(context)).toContain('Totals US Dollar $12.50 Euro €20.00');
  });

  it('accepts 500 items', async () => {
    await exportItemsPdf(context, await insertItems([], Array(500).fill({})));

    expect(getPdfText(context)).toMatch(/ 500 Kettle Things$/);
  });

  it('refuses 501 items before reading any', async () => {
    const execute = jest.spyOn(context.database, 'execute');

    const exporting = exportItemsPdf(context, Array.from({ length: 501 }, createId));

    await expect(exporting).rejects.toMatchObject({
      code: 'pdfTooManyItems',
      params: { max: 500 },
    });
    expect(execute).not.toHaveBeenCalled();
  });
});

describe('photos', () => {
  it('embeds all of 100 photos', async () => {
    const itemIds = await insertPhotoItems(await writePhotos(50), await writePhotos(50));

    await exportItemsPdf(context, itemIds);

    expect(listPdfImages(context)).toHaveLength(100);
  });

  it('embeds the bytes of a thumbnail instead of its path', async () => {
    const bytes = encodeJpeg({ comment: 'kettle' });

    await exportItemsPdf(context, await insertPhotoItems([await writePhoto(context, bytes)]));

    expect(listPdfImages(context)).toEqual([Buffer.from(bytes)]);
    expect(getPdfSource(context)).not.toMatch(/file:|sandbox/);
  });

  describe('when there are 101', () => {
    beforeEach(async () => {
      const itemIds = await insertPhotoItems(await writePhotos(50), await writePhotos(51));
      await exportItemsPdf(context, itemIds);
    });

    it('embeds one small cover per item', () => {
      const expectedCover = { width: 200, height: 150, comment: 'photo 0' };

      expect(listPdfImages(context).map(decodeJpeg)).toMatchObject([expectedCover, expectedCover]);
    });

    it('says that it shows only covers', () => {
      expect(getPdfText(context)).toContain('There are more than 100 photos');
    });

    it('leaves no resized file', () => {
      expect(context.services.fileSystem.listFiles('/sandbox/cache')).toEqual([
        expect.stringMatching(/2 items - Things\.pdf$/),
      ]);
    });
  });

  it('prints a placeholder for a missing file', async () => {
    const photo = await writePhoto(context);
    await discardPhotoFiles(context, [photo.id]);

    await exportItemsPdf(context, await insertPhotoItems([photo]));

    expect(getPdfText(context)).toContain('Photo unavailable');
  });

  it('prints a placeholder for an empty file', async () => {
    const photo = await writePhoto(context, new Uint8Array());

    await exportItemsPdf(context, await insertPhotoItems([photo]));

    expect(getPdfText(context)).toContain('Photo unavailable');
  });

  it('reports the number of photos read', async () => {
    const onProgress = jest.fn();

    await exportItemsPdf(context, await insertPhotoItems(await writePhotos(15)), { onProgress });

    expect(onProgress).toHaveBeenCalledWith({ completedCount: 10, totalCount: 15 });
  });

  it('renders nothing if cancelled while reading photos', async () => {
    const itemIds = await insertPhotoItems(await writePhotos(1));
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    const exporting = exportItemsPdf(context, itemIds, task);

    await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
    expect(context.services.pdfRenderer.requests).toEqual([]);
  });
});
