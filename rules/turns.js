/** Makes a function that runs each task given to it once the one before has ended, well or not. */
export function createTurns() {
  let latest = Promise.resolve();
  return (task) => {
    const result = latest.then(task);
    latest = result.catch(() => {});
    return result;
  };
}
