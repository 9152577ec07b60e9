const SLICE_MS = 5;
const READERS = 8;

/** What a generator returns. Such work yields wherever it could rest. */
export function finishAtOnce(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

// A phone's timers wait for the next frame, and Android's stand still in the background. Its idle
// callbacks run as soon as nothing else is waiting.
export const nextTurn = () =>
  new Promise((resolve) =>
    globalThis.HermesInternal ? requestIdleCallback(resolve) : setTimeout(resolve, 0),
  );

/** Cuts long work into slices, so that touches and frames get their turn in between. */
export function createSlicer() {
  let sliceEnd = Date.now() + SLICE_MS;
  let rest = null;
  let failure = null;

  const isDue = () => rest !== null || Date.now() >= sliceEnd;

  /** Await it between steps: it resolves at once while the slice has time left. */
  async function pause() {
    while (isDue()) {
      rest ??= nextTurn().then(() => {
        rest = null;
        sliceEnd = Date.now() + SLICE_MS;
      });
      await rest;
    }
  }

  return {
    pause,
    /** Ends the slice at once. */
    rest() {
      sliceEnd = 0;
      return pause();
    },
    /** Has every `eachAsync` reject with `error` before its next step. */
    abandon: (error) => void (failure = error),
    async each(items, step) {
      for (const item of items) {
        if (isDue()) await pause();
        step(item);
      }
    },
    /** Like `finishAtOnce`, in slices. */
    async finish(steps) {
      for (;;) {
        if (isDue()) await pause();
        const { done, value } = steps.next();
        if (done) return value;
      }
    },
    /** Runs an async step on each item of an array, several at a time. */
    async eachAsync(items, step) {
      let next = 0;
      async function work() {
        while (next < items.length) {
          const item = items[next++];
          if (isDue()) await pause();
          if (failure) throw failure;
          await step(item);
        }
      }
      await Promise.all(Array.from({ length: READERS }, work));
    },
  };
}
