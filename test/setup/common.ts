import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

import { closeAllConnections } from '../fakes/sqliteConnection';
import { setTimeZone } from '../timeZone';

const DEFAULT_TIME_ZONE = 'UTC';
const PROPERTY_TEST_SEED = 20270109;

// Throwing from the console method would not fail the test if the caller catches the error.
const consoleErrors: Error[] = [];

configureGlobal({ seed: PROPERTY_TEST_SEED });
setTimeZone(DEFAULT_TIME_ZONE);

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...values) => {
      consoleErrors.push(new Error(`Unexpected console.${method}: ${format(...values)}`));
    };
  }
});

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});

afterAll(closeAllConnections);
