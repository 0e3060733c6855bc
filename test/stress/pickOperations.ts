import {
  createRandomCategory,
  deleteRandomCategory,
  editRandomCategory,
} from './categoryOperations';
import {
  advanceClock,
  changeSettings,
  changeTimeZone,
  cleanUpAtLaunch,
  loseNotifications,
  purgeAtLaunch,
} from './deviceOperations';
import {
  exportRandomBackup,
  importRandomCsv,
  mergeRandomBackup,
  replaceWithRandomBackup,
} from './fileOperations';
import {
  addRandomEntry,
  createRandomItem,
  deleteRandomEntry,
  duplicateRandomItem,
  editRandomEntry,
  editRandomItem,
  restoreRandomEntryValue,
  setRandomValue,
  undoEntryDeletion,
} from './itemOperations';
import type { Random } from './random';
import {
  moveRandomItems,
  purgeRandomItems,
  restoreRandomItems,
  tagRandomItems,
  trashRandomItems,
} from './selectionOperations';
import type { UserOperation } from './step';

function repeatOperations(counts: [UserOperation, number][]): UserOperation[] {
  return counts.flatMap(([operation, count]) => new Array(count).fill(operation));
}

const INITIAL_OPERATIONS = repeatOperations([
  [createRandomItem, 12],
  [addRandomEntry, 8],
  [createRandomCategory, 1],
  [exportRandomBackup, 1],
]);

const WEIGHTED_OPERATIONS = repeatOperations([
  [createRandomCategory, 1],
  [editRandomCategory, 8],
  [deleteRandomCategory, 1],
  [createRandomItem, 4],
  [editRandomItem, 4],
  [duplicateRandomItem, 2],
  [setRandomValue, 2],
  [addRandomEntry, 4],
  [editRandomEntry, 4],
  [restoreRandomEntryValue, 1],
  [deleteRandomEntry, 2],
  [undoEntryDeletion, 1],
  [tagRandomItems, 2],
  [moveRandomItems, 4],
  [trashRandomItems, 2],
  [restoreRandomItems, 2],
  [purgeRandomItems, 1],
  [importRandomCsv, 1],
  [exportRandomBackup, 2],
  [mergeRandomBackup, 4],
  [replaceWithRandomBackup, 2],
  [changeSettings, 1],
  [advanceClock, 3],
  [changeTimeZone, 1],
  [loseNotifications, 1],
  [purgeAtLaunch, 1],
  [cleanUpAtLaunch, 1],
]);

/** Returns the operations that enter the first data, followed by `operationCount` random ones. */
export function pickOperations(random: Random, operationCount: number): UserOperation[] {
  return [
    ...INITIAL_OPERATIONS,
    ...Array.from({ length: operationCount }, () => random.pickElement(WEIGHTED_OPERATIONS)),
  ];
}
