const NONE = new Map();

/**
 * Pins each problem to its line when first seen, so that it moves with the line and goes once the
 * line is edited. Gives a function for the problems of the lines `first..last`, by line index.
 */
export function createProblemPins(buffer) {
  const pins = new WeakMap();

  return function problemsAt(problems, first, last) {
    if (problems.length === 0) return NONE;
    const byLineId = new Map();
    for (const problem of problems) {
      if (problem.line < 1) continue;
      if (!pins.has(problem))
        pins.set(problem, buffer.line(Math.min(problem.line, buffer.lineCount()) - 1));
      const { id } = pins.get(problem);
      byLineId.set(id, [...(byLineId.get(id) ?? []), problem]);
    }

    const placed = new Map();
    for (let index = first; index <= last; index++) {
      const { id, text } = buffer.line(index);
      const own = byLineId.get(id)?.filter((problem) => pins.get(problem).text === text);
      if (own?.length)
        placed.set(index, own.find(({ severity }) => severity === 'error') ?? own[0]);
    }
    return placed;
  };
}
