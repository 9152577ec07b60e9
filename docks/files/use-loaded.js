import { useEffect, useState } from 'react';

/** `{ value }` or `{ error }` once `load` has settled. It runs again with each `round`. */
export function useLoaded(load, round) {
  const [result, setResult] = useState({});
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ value }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, round]);
  return result;
}
