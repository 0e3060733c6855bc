import {
  addFields,
  changeField,
  getValuesByLabel,
  LATER,
  LATEST,
  removeField,
} from '../../../../test/backup/recordBuilders';
import { buildCategory, buildField, buildItemRecord, buildValues } from '../../../../test/builders';
import { listValueChanges } from '../../changeLog';
import { createId } from '../../id';
import { createCategoryMerge } from './categoryMerge';
import { mergeItem } from './mergeItem';

const coffee = buildCategory('Coffee', [
  buildField('Notes', 'text'),
  buildField('Price', 'amount', { isRepeatable: true }),
  buildField('Photos', 'photo'),
]);
const gifts = buildCategory('Gifts', [buildField('Price', 'amount', { isRepeatable: true })]);
const itemId = createId();

function buildVersion(values, overrides = {}, category = coffee) {
  return buildItemRecord(category, { Title: 'Guji', ...values }, { id: itemId, ...overrides });
}

function buildPhotos(length) {
  return Array.from({ length }, () => ({ id: createId(), width: 4, height: 3, createdAt: 0 }));
}

function mergeVersions(local, incoming, localCoffee = coffee) {
  const categories = createCategoryMerge({
    local: [localCoffee, gifts],
    incoming: [coffee, gifts],
  });
  const item = mergeItem(local, incoming, categories, LATEST);
  const category = categories.getCategory(item.categoryId);
  return { item, category, values: getValuesByLabel(category, item.values) };
}

describe('values', () => {
  it('keeps a newer local item', () => {
    const local = buildVersion({ Notes: 'new' }, { updatedAt: LATER });

    expect(mergeVersions(local, buildVersion({ Notes: 'old', Price: 5 })).item).toBe(local);
  });

  it('takes the values of a newer incoming item, cleared ones included', () => {
    const incoming = buildVersion({ Notes: 'new' }, { updatedAt: LATER });

    const { item } = mergeVersions(buildVersion({ Notes: 'old', Price: 5 }), incoming);

    expect(item.values).toEqual(incoming.values);
  });

  it('logs each value that it overwrites', () => {
    const incoming = buildVersion({ Notes: 'new' }, { updatedAt: LATER });

    const { item } = mergeVersions(buildVersion({ Notes: 'old', Price: 5 }), incoming);

    expect(item.changes).toMatchObject([
      { oldValue: { text: 'old' }, newValue: { text: 'new' }, changedAt: LATEST },
      { oldValue: { scaled: 500 }, newValue: null, changedAt: LATEST },
    ]);
  });

  it('does not log an overwrite that the incoming log already records', () => {
    const local = buildVersion({ Notes: 'old' });
    const edited = buildVersion({ Notes: 'new' }, { updatedAt: LATER });
    const changes = listValueChanges(local, edited.values, LATER);

    expect(mergeVersions(local, { ...edited, changes }).item.changes).toEqual(changes);
  });

  it('keeps the value of a field that the backup does not have', () => {
    const localCoffee = addFields(coffee, buildField('Origin', 'text'));
    const local = buildVersion({ Origin: 'Ethiopia' }, {}, localCoffee);

    const { values } = mergeVersions(local, buildVersion({}, { updatedAt: LATER }), localCoffee);

    expect(values.Origin).toEqual({ type: 'text', text: 'Ethiopia' });
  });

  it('brings back a deleted field with its value', () => {
    const localCoffee = removeField(coffee, 'Notes');

    const { values } = mergeVersions(
      buildVersion({}),
      buildVersion({ Notes: 'fruity' }),
      localCoffee,
    );

    expect(values.Notes).toEqual({ type: 'text', text: 'fruity' });
  });

  it('adds a field for a value whose field has another type locally', () => {
    const localCoffee = changeField(coffee, 'Notes', { type: 'tags' });
    const local = buildVersion({ Notes: ['sweet'] }, {}, localCoffee);
    const incoming = buildVersion({ Notes: 'fruity' }, { updatedAt: LATER });

    expect(mergeVersions(local, incoming, localCoffee).values).toMatchObject({
      Notes: { type: 'tags', tags: ['sweet'] },
      'Notes (2)': { type: 'text', text: 'fruity' },
    });
  });
});

describe('Trash', () => {
  it('keeps an item in Trash that was trashed after the incoming update', () => {
    const local = buildVersion({}, { deletedAt: LATEST });

    expect(mergeVersions(local, buildVersion({}, { updatedAt: LATER })).item.deletedAt).toBe(
      LATEST,
    );
  });

  it('gives an item that stays in Trash the newer values', () => {
    const local = buildVersion({ Notes: 'old' }, { deletedAt: LATEST });

    const { values } = mergeVersions(local, buildVersion({ Notes: 'new' }, { updatedAt: LATER }));

    expect(values.Notes.text).toBe('new');
  });

  it('takes an item out of Trash that was updated elsewhere afterwards', () => {
    const local = buildVersion({}, { deletedAt: LATER });

    expect(mergeVersions(local, buildVersion({}, { updatedAt: LATEST })).item.deletedAt).toBeNull();
  });
});

describe('history', () => {
  const buildEntries = (day, price) => [{ day, values: { Price: price } }];

  it('unites the entries of both sides, also for a newer local item', () => {
    const local = buildVersion({}, { entries: buildEntries('2027-01-01', 5), updatedAt: LATER });
    const incoming = buildVersion({}, { entries: buildEntries('2027-01-02', 6) });

    expect(mergeVersions(local, incoming).item.entries).toEqual([
      ...local.entries,
      ...incoming.entries,
    ]);
  });

  it('takes a newer version of an entry, and logs the value that it overwrites', () => {
    const local = buildVersion({}, { entries: buildEntries('2027-01-01', 5) });
    const entry = {
      ...local.entries[0],
      values: buildValues(coffee, { Price: 6 }),
      updatedAt: LATER,
    };

    expect(mergeVersions(local, { ...local, entries: [entry] }).item).toMatchObject({
      entries: [entry],
      changes: [{ entry: { id: entry.id }, oldValue: { scaled: 500 }, newValue: { scaled: 600 } }],
    });
  });

  it('logs the date and note of an entry that it overwrites', () => {
    const local = buildVersion({}, { entries: [{ day: '2027-01-01', values: {}, note: 'Gift' }] });
    const entry = { ...local.entries[0], day: '2027-01-02', note: '', updatedAt: LATER };

    expect(mergeVersions(local, { ...local, entries: [entry] }).item.changes).toMatchObject([
      { fieldId: 'entryDate', oldValue: { day: '2027-01-01' }, newValue: { day: '2027-01-02' } },
      { fieldId: 'entryNote', oldValue: { text: 'Gift' }, newValue: null },
    ]);
  });

  it('keeps a newer local entry of an older local item', () => {
    const incoming = buildVersion(
      {},
      { entries: buildEntries('2027-01-01', 5), updatedAt: LATEST },
    );
    const entry = { ...incoming.entries[0], note: 'edited', updatedAt: LATER };

    const { item } = mergeVersions({ ...buildVersion({}), entries: [entry] }, incoming);

    expect(item.entries).toEqual([entry]);
  });
});

describe('photos', () => {
  it('unites photos by id, with those of the newer side first', () => {
    const [shared, localOnly, incomingOnly] = buildPhotos(3);
    const local = buildVersion({ Photos: [localOnly, shared] });
    const incoming = buildVersion({ Photos: [shared, incomingOnly] }, { updatedAt: LATER });

    expect(mergeVersions(local, incoming).values.Photos.photos).toEqual([
      shared,
      incomingOnly,
      localOnly,
    ]);
  });

  it('puts the photos after the tenth in an added field', () => {
    const photos = buildPhotos(13);
    const local = buildVersion({ Photos: photos.slice(0, 8) });

    expect(mergeVersions(local, buildVersion({ Photos: photos.slice(8) })).values).toMatchObject({
      Photos: { photos: photos.slice(0, 10) },
      'Photos (2)': { photos: photos.slice(10) },
    });
  });
});

describe('an item that one side moved to another category', () => {
  const photos = buildPhotos(1);
  const entries = [{ day: '2027-01-01', values: { Price: 5 } }];
  const unmoved = buildVersion({ Photos: photos }, { entries });
  const moved = buildVersion({}, { updatedAt: LATER }, gifts);

  describe.each([
    ['this device', moved, unmoved],
    ['the other device', unmoved, moved],
  ])('on %s', (_, local, incoming) => {
    it('ends in the new category', () => {
      expect(mergeVersions(local, incoming).category.name).toBe('Gifts');
    });

    it('maps the entries of the other side by label and type', () => {
      const { item } = mergeVersions(local, incoming);

      expect(item.entries[0].values).toEqual(buildValues(gifts, { Price: 5 }));
    });

    it('adds a field for the photos of the other side', () => {
      expect(mergeVersions(local, incoming).values.Photos).toEqual({ type: 'photo', photos });
    });
  });
});
