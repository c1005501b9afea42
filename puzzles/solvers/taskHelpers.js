const runRange = (start, end, processIndex) => {
  for (let index = start; index < end; index += 1) {
    processIndex(index);
  }
};

/** Calls `processIndex` with 0 to `count` - 1, yielding after every `stepSize` calls. */
export function* runInSteps(count, stepSize, processIndex) {
  for (let start = 0; start < count; start += stepSize) {
    runRange(start, Math.min(start + stepSize, count), processIndex);
    yield;
  }
}

/**
 * Returns a task factory whose tasks all advance a single run of `createTask` and return its
 * result. They may be interleaved or abandoned without repeating or losing work.
 */
export const memoizeTask = (createTask) => {
  let task = null;
  let step = { done: false };
  return function* joinTask() {
    task ??= createTask();
    while (!step.done) {
      step = task.next();
      yield;
    }
    return step.value;
  };
};
