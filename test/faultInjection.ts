import type { TestServices } from './fakes/createTestServices';

export interface FaultOptions {
  /** Counts only the steps that match. A step is an SQL statement, or `<method> <path>` for a file. */
  pattern?: RegExp;
  /** The zero-based index of the counted step that fails. */
  stepIndex?: number;
  error?: Error;
}

export interface Fault {
  /** Null until the step is reached. */
  failedStep: string | null;
  remove(): void;
}

const FILE_METHODS = [
  'exists',
  'getFileSize',
  'getFreeSpace',
  'createDirectory',
  'listDirectory',
  'readBytes',
  'writeBytes',
  'appendBytes',
  'copyFile',
  'moveFile',
  'remove',
] as const;

/** Calls `onCall` with the first argument before each call of `method`. Returns the restorer. */
function interceptMethod<Method extends string>(
  target: Record<Method, (...args: never[]) => Promise<unknown>>,
  method: Method,
  onCall: (firstArgument?: string) => void,
): () => void {
  const originalMethod = target[method];
  target[method] = async (...args) => {
    onCall(args[0]);
    return originalMethod(...args);
  };
  return () => {
    target[method] = originalMethod;
  };
}

/** Makes one later database or file step reject without running. A ROLLBACK never fails. */
export async function injectFault(
  services: TestServices,
  { pattern, stepIndex = 0, error }: FaultOptions = {},
): Promise<Fault> {
  const connection = await services.sqlite.open();
  let currentIndex = -1;

  function handleStep(step: string): void {
    if (/^\s*ROLLBACK/i.test(step) || (pattern && !pattern.test(step))) return;
    currentIndex += 1;
    if (currentIndex !== stepIndex) return;
    fault.failedStep = step;
    throw error ?? new Error(`Injected fault at: ${step}`);
  }

  const restorers = [
    interceptMethod(connection, 'execute', (sql = '') => handleStep(sql)),
    ...FILE_METHODS.map(method =>
      interceptMethod(services.fileSystem, method, (path = '') => handleStep(`${method} ${path}`)),
    ),
  ];
  const fault: Fault = { failedStep: null, remove: () => restorers.forEach(restore => restore()) };
  return fault;
}

interface FaultOutcome {
  failedStep: string;
  /** False if the operation recovered, for example from a failed cleanup after its commit. */
  isRejected: boolean;
  error: unknown;
}

interface FaultScenario<State> extends Omit<FaultOptions, 'stepIndex'> {
  arrange(): Promise<State>;
  act(state: State): Promise<unknown>;
  assert(state: State, outcome: FaultOutcome): Promise<void> | void;
}

/** Runs the scenario once for each step of `act`, with that step failing. */
export async function failEachStep<State extends { services: TestServices }>({
  arrange,
  act,
  assert,
  ...faultOptions
}: FaultScenario<State>): Promise<void> {
  for (let stepIndex = 0; ; stepIndex++) {
    const state = await arrange();
    const fault = await injectFault(state.services, { ...faultOptions, stepIndex });
    const result = await act(state).then(
      () => ({ isRejected: false, error: undefined }),
      (error: unknown) => ({ isRejected: true, error }),
    );
    fault.remove();

    const { failedStep } = fault;
    if (failedStep === null) {
      if (result.isRejected) throw result.error;
      if (stepIndex === 0) throw new Error('act ran no matching database or file step');
      return;
    }
    try {
      await assert(state, { ...result, failedStep });
    } catch (cause) {
      throw new Error(`assert failed for stepIndex ${stepIndex}: ${failedStep}`, { cause });
    }
  }
}
