import { getCategory } from '../../src/db/categoryRepository';
import { listItemRecords } from '../../src/db/items/readItems';
import { saveEntry } from '../../src/features/history/operations/saveEntry';
import { moveItems } from '../../src/features/move/operations/moveItems';
import { cloneDevice } from '../backup/backupSteps';
import { editItem, mergeDevice } from '../backup/twoDevices';
import { buildField, buildValues, insertCategory, insertItem } from '../builders';
import { createTestContext } from '../createTestContext';
import { closeAllConnections } from '../fakes/sqliteConnection';
import { createRandom } from './random';

const SEED_COUNT = Number(process.env.STRESS_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 20;
const FIELD_LABELS = { Wishlist: ['Price', 'Tax'], Owned: ['Cost', 'Price'], Sold: ['Fee'] };

afterEach(closeAllConnections);

async function readItem({ database }, itemId) {
  return (await listItemRecords(database, [itemId]))[0];
}

function listAmounts(values) {
  return values.filter(value => value?.type === 'amount').map(value => value.scaled);
}

function listCountedAmounts(item) {
  return listAmounts([item, ...item.entries].flatMap(({ values }) => Object.values(values)));
}

function listLoggedAmounts(item) {
  return listAmounts(item.changes.flatMap(change => [change.oldValue, change.newValue]));
}

/** Edits and moves one item on two devices, with amounts that never repeat, and merges at random. */
async function runMerges(seed, assertMerge) {
  const random = createRandom(seed);
  const firstDevice = await createTestContext();
  const categories = [];
  for (const [name, labels] of Object.entries(FIELD_LABELS)) {
    const fields = labels.map(label => buildField(label, 'amount', { isRepeatable: true }));
    categories.push(await insertCategory(firstDevice, name, fields));
  }
  const initialValues = { Title: 'TV', Price: 1000, Tax: 100 };
  const { id: itemId } = await insertItem(firstDevice, categories[0], initialValues);
  const devices = [firstDevice, await cloneDevice(firstDevice)];

  for (let step = 1; step <= STEP_COUNT; step++) {
    devices.forEach(({ services }) => services.clock.advanceTime(1));
    const [device, otherDevice] = random.getBoolean() ? devices : [...devices].reverse();
    const item = await readItem(device, itemId);
    const category = await getCategory(device.database, item.categoryId);
    const field = random.pickElement(category.fields.slice(1));
    const action = random.pickElement(['edit', 'addEntry', 'move', 'merge']);

    if (action === 'edit') {
      await editItem(device, itemId, { [field.label]: step });
    } else if (action === 'addEntry') {
      const values = buildValues(category, { [field.label]: step });
      await saveEntry(device, { itemId, day: '2027-01-09', note: '', values });
    } else if (action === 'move') {
      const target = random.pickElement(categories.filter(({ id }) => id !== category.id));
      const overrides = { [field.id]: random.pickElement(target.fields.slice(1)).id };
      await moveItems(device, { itemIds: [itemId], targetCategoryId: target.id, overrides });
    } else {
      await mergeDevice(otherDevice, device);
      assertMerge(await readItem(device, itemId), [item, await readItem(otherDevice, itemId)]);
    }
  }
}

it.each(SEEDS)('counts no amount twice after a merge, for seed %i', seed =>
  runMerges(seed, merged => {
    const amounts = listCountedAmounts(merged);

    expect(amounts).toEqual([...new Set(amounts)]);
  }),
);

it.each(SEEDS)('keeps or logs every amount of both devices, for seed %i', seed =>
  runMerges(seed, (merged, versions) => {
    expect([...listCountedAmounts(merged), ...listLoggedAmounts(merged)]).toEqual(
      expect.arrayContaining(versions.flatMap(listCountedAmounts)),
    );
  }),
);
