/** Returns enqueue(task). Tasks run one at a time, in order, and a failure goes to onError without stopping the rest. */
export function createTaskQueue(onError) {
  let lastTask = Promise.resolve();

  return (task) => {
    lastTask = lastTask.then(task).catch(onError);

    return lastTask;
  };
}
