/** Gives `inTurn(task)`, which starts each task when those before it have ended, well or badly. */
export function createInTurn() {
  let last = Promise.resolve();
  return (task) => (last = Promise.allSettled([last]).then(() => task()));
}
