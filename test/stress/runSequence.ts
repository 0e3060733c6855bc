import { type ErrorCode, toErrorDetails } from '../../src/domain/errors';
import { reconcileAlerts } from '../../src/features/alerts/operations/reconcileAlerts';
import { buildFieldOfEveryType } from '../arbitraries';
import { buildField, insertCategory } from '../builders';
import { createTestContext } from '../createTestContext';
import { injectFault } from '../faultInjection';
import { assertAlertsDisplayedOnce, assertNearestAlertsPending } from './alertInvariants';
import { assertCurrentValues, assertItemRows, assertTagCounts } from './listInvariants';
import { pickOperations } from './pickOperations';
import { createRandom } from './random';
import { assertStatistics } from './statisticsInvariants';
import { readStoredState, type Step, type StoredState, type UserOperation } from './step';
import {
  assertBackupRoundTrip,
  assertNoDanglingRows,
  assertPhotoFilesExist,
  listOrphanFiles,
} from './storageInvariants';

const FAULT_PERCENTAGE = 25;
/** A round trip takes longer than all the other checks together. */
const STEPS_PER_ROUND_TRIP = 5;

/** The refusals that a user can meet with valid input. Any other rejection needs an injected fault. */
const EXPECTED_ERROR_CODES: ErrorCode[] = [
  'fieldHasValues',
  'categoryHasItems',
  'itemNotFound',
  'entryNotFound',
  'tooManyFields',
  'backupTooManyFields',
  'csvNoRows',
  'csvHasProblems',
];

const INVARIANTS = [
  assertNoDanglingRows,
  assertPhotoFilesExist,
  assertCurrentValues,
  assertItemRows,
  assertTagCounts,
  assertStatistics,
  assertNearestAlertsPending,
  assertAlertsDisplayedOnce,
];

/** Runs `operation`, sometimes with a fault. Asserts that it is atomic, and returns the new state. */
async function runOperation(operation: UserOperation, step: Step): Promise<StoredState> {
  const { context, random, state } = step;
  // Operations take from a few database and file calls to several hundred.
  const stepIndex = random.getInteger(0, random.pickElement([10, 40, 200]));
  const fault = random.getBoolean(FAULT_PERCENTAGE)
    ? await injectFault(context.services, { stepIndex })
    : null;
  const [result] = await Promise.allSettled([operation(step)]);
  fault?.remove();

  const newState = await readStoredState(context);
  if (result.status === 'rejected') {
    const isExpected = EXPECTED_ERROR_CODES.includes(toErrorDetails(result.reason).code);
    if (!isExpected && !fault?.failedStep) throw result.reason;
    expect(newState).toEqual(state);
    return newState;
  }
  if (!fault?.failedStep) {
    const oldOrphans = listOrphanFiles(context, state);
    expect(listOrphanFiles(context, newState).filter(path => !oldOrphans.includes(path))).toEqual(
      [],
    );
  }
  if (result.value) await result.value(newState);
  return newState;
}

/** Runs a random sequence of user operations, and asserts every invariant after each. */
export async function runSequence(seed: number, operationCount: number): Promise<void> {
  const context = await createTestContext();
  const otherContext = await createTestContext();
  // With a second alert date, about twenty items exceed the limit on pending notifications.
  const fields = [...buildFieldOfEveryType(), buildField('Warranty', 'alertDate')];
  await insertCategory(context, 'Everything', fields);
  const random = createRandom(seed);
  const history = { backups: [], deletedEntries: [] };
  let state = await readStoredState(context);
  let scheduleCache = await reconcileAlerts(context);

  for (const [index, operation] of pickOperations(random, operationCount).entries()) {
    try {
      context.services.clock.advanceTime(1);
      state = await runOperation(operation, { context, random, state, ...history });
      scheduleCache = await reconcileAlerts(context, scheduleCache);
      for (const assertInvariant of INVARIANTS) {
        await assertInvariant(context, state);
      }
      if (index % STEPS_PER_ROUND_TRIP === 0) {
        await assertBackupRoundTrip(context, state, otherContext);
      }
    } catch (cause) {
      throw new Error(`Seed ${seed} failed at index ${index}, in ${operation.name}`, { cause });
    }
  }
}
