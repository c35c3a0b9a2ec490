// Runs asynchronous tasks one at a time, in the order in which they were added.

export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return function runInOrder(task) {
    // A rejection reaches the caller of the task that failed, and does not stop the next task.
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
