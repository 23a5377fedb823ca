type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after the previous one has settled. */
export function createTaskQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}
