import { readStoredData } from '../../../../test/backup/backupSteps';
import {
  cloneEarlierDevice,
  editItem,
  mergeDevice,
  readLabeledItem,
} from '../../../../test/backup/twoDevices';
import {
  buildAmount,
  buildField,
  getField,
  insertCategory,
  insertItem,
} from '../../../../test/builders';
import {
  buildChoiceRenames,
  buildFieldUpdate,
  insertDependents,
  listTitles,
} from '../../../../test/categoryEdits';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { getCategory } from '../../../db/categoryRepository';
import { listTabs } from '../../../db/tabRepository';
import type { Category } from '../../../domain/category';
import { getTabFilter } from '../../../domain/savedTab';
import { saveCategory } from '../../categories/operations/saveCategory';
import { trashItems } from '../../trash/operations/trashItems';

const HALL_TO_LOBBY = { from: 'Hall', to: 'Lobby' };
const SWAP = [
  { from: 'Hall', to: 'Temporary' },
  { from: 'Attic', to: 'Hall' },
  { from: 'Temporary', to: 'Attic' },
];

let laterDevice: TestContext;
let earlierDevice: TestContext;
let things: Category;
let lampId: string;

beforeEach(async () => {
  laterDevice = await createTestContext();
  things = await insertCategory(laterDevice, 'Things', [
    buildField('Room', 'dropdown', { options: { choices: ['Hall', 'Attic'] } }),
    buildField('Price', 'amount'),
  ]);
  lampId = (await insertItem(laterDevice, things, { Title: 'Lamp', Room: 'Hall' })).id;
  earlierDevice = await cloneEarlierDevice(laterDevice);
});

function renameRooms(...renames) {
  return saveCategory(laterDevice, buildChoiceRenames(things, 'Room', ...renames));
}

function setRooms(device, choices) {
  return saveCategory(device, buildFieldUpdate(things, 'Room', { options: { choices } }));
}

async function listRooms({ database }) {
  return getField(await getCategory(database, things.id), 'Room').options.choices;
}

describe.each([
  ['the device with the earlier edits', () => [laterDevice, earlierDevice]],
  ['the device with the later edits', () => [earlierDevice, laterDevice]],
])('on %s', (_, getDevices) => {
  async function mergeDevices() {
    const [source, target] = getDevices();
    await mergeDevice(source, target);
    return target;
  }

  it('keeps an edit of an item whose choice was renamed later', async () => {
    await editItem(earlierDevice, lampId, { Price: 25 });
    await renameRooms(HALL_TO_LOBBY);

    const device = await mergeDevices();

    expect((await readLabeledItem(device, lampId)).values).toMatchObject({
      Room: { text: 'Lobby' },
      Price: buildAmount(25),
    });
  });

  it('swaps two choices in an item that only one device has', async () => {
    const drill = await insertItem(earlierDevice, things, { Title: 'Drill', Room: 'Attic' });
    await renameRooms(...SWAP);

    const device = await mergeDevices();

    expect((await readLabeledItem(device, drill.id)).values.Room.text).toBe('Hall');
  });

  it('keeps the items of a tab that selects a renamed choice', async () => {
    await insertDependents(earlierDevice, things, 'Room', 'Hall');
    await insertItem(earlierDevice, things, { Title: 'Mirror', Room: 'Hall' });
    await renameRooms(HALL_TO_LOBBY);

    const device = await mergeDevices();

    const [tab] = await listTabs(device.database);
    const titles = await listTitles(device, { filter: getTabFilter(tab, '2027-01-09') });
    expect(titles.sort()).toEqual(['Lamp', 'Mirror']);
  });

  it('unites the choices that each device added', async () => {
    await setRooms(earlierDevice, ['Hall', 'Attic', 'Garage']);
    await setRooms(laterDevice, ['Hall', 'Attic', 'Shed']);

    expect(await listRooms(await mergeDevices())).toEqual(['Hall', 'Attic', 'Shed', 'Garage']);
  });

  it('leaves out a choice that one device removed', async () => {
    await setRooms(earlierDevice, ['Hall']);
    await setRooms(laterDevice, ['Hall', 'Attic', 'Shed']);

    expect(await listRooms(await mergeDevices())).toEqual(['Hall', 'Shed']);
  });

  it('leaves a choice if each device removed the other’s last one', async () => {
    await setRooms(earlierDevice, ['Hall']);
    await setRooms(laterDevice, ['Attic']);

    expect(await listRooms(await mergeDevices())).toEqual(['Attic']);
  });

  it('does not repeat a swap that both devices made', async () => {
    await saveCategory(earlierDevice, buildChoiceRenames(things, 'Room', ...SWAP));
    await renameRooms(...SWAP);

    const device = await mergeDevices();

    expect((await readLabeledItem(device, lampId)).values.Room.text).toBe('Attic');
  });

  it('does not repeat a swap in a second merge', async () => {
    await renameRooms(...SWAP);
    const expectedData = await readStoredData(await mergeDevices());

    expect(await readStoredData(await mergeDevices())).toEqual(expectedData);
  });
});

it('leaves an item in Trash whose choice was renamed later', async () => {
  await trashItems(earlierDevice, [lampId]);
  await renameRooms(HALL_TO_LOBBY);

  const { trashedItemIds } = await mergeDevice(laterDevice, earlierDevice);

  expect(trashedItemIds).toEqual([lampId]);
});
