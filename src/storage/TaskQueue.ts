/** Runs tasks one at a time, in order. A task must not await a later task of its own queue. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
