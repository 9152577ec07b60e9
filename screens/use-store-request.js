import { useCallback, useState } from 'react';
import { useServices } from '../global/hooks';

const NOTICES = {
  nothingToRestore: { tone: 'neutral', message: 'No purchases to restore.' },
  pending: {
    tone: 'info',
    message: 'Your payment is pending. The preview unlocks when it clears.',
  },
  offline: {
    tone: 'warning',
    icon: 'wifi-off',
    message: 'You are offline. Connect, then try again.',
  },
  slow: { tone: 'warning', message: 'The store is taking a long time. Try again.' },
  unavailable: { tone: 'error', message: 'The store is not available. Try again later.' },
};

/** `request('getProduct' | 'buy' | 'restore')`, with which one is `busy` and what to tell the user. */
export function useStoreRequest() {
  const { entitlement } = useServices();
  const [state, setState] = useState({ busy: null, notice: null });
  const request = useCallback(
    async (name) => {
      setState({ busy: name, notice: null });
      const answer = await entitlement[name]();
      setState({ busy: null, notice: NOTICES[answer] });
      return answer;
    },
    [entitlement],
  );
  return { ...state, request };
}
