export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. It is not reentrant. */
export function createMutex(): RunExclusive {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    // A rejection belongs to the previous task's caller and must not block this task.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
