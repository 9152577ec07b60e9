import { fileError } from '../../core/adapters/file-errors.js';

const TAKE_SPACE = ['write', 'append', 'copy', 'makeFolder'];
const CHANGES = [...TAKE_SPACE, 'move', 'remove'];

/**
 * Wraps a files adapter. After `fault.arm(kind, n)`, n more changes succeed. From then on a 'full'
 * disk refuses all that takes space, and a 'killed' app changes nothing ever again, not even to
 * clean up. `fault.struck` tells whether it came to that.
 */
export function createFault() {
  let kind = null;
  let left = Infinity;
  const fault = {
    struck: false,
    arm(faultKind, after) {
      [kind, left] = [faultKind, after];
    },
    wrap(files) {
      const guarded = (name) => async (appPath, other) => {
        if ((kind === 'killed' || TAKE_SPACE.includes(name)) && left-- <= 0) {
          fault.struck = true;
          throw kind === 'full' ? fileError('ENOSPC', appPath) : new Error('The app was killed.');
        }
        return files[name](appPath, other);
      };
      return { ...files, ...Object.fromEntries(CHANGES.map((name) => [name, guarded(name)])) };
    },
  };
  return fault;
}

/** Calls `attempt(fault, arm)` with the fault at each change in turn, until one gets through. */
export async function atEveryWrite(kind, attempt) {
  for (let after = 0; ; after++) {
    const fault = createFault();
    await attempt(fault, () => fault.arm(kind, after));
    if (!fault.struck) return after;
  }
}
