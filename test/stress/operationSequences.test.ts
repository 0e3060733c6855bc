// For a longer run: STRESS_SEED_COUNT=200 npx jest test/stress
import { closeAllConnections } from '../fakes/sqliteConnection';
import { runSequence } from './runSequence';

const SEED_COUNT = Number(process.env.STRESS_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const OPERATION_COUNT = 100;

afterEach(closeAllConnections);

it.each(SEEDS)('keeps the data consistent through the random operations of seed %i', seed =>
  runSequence(seed, OPERATION_COUNT),
);
