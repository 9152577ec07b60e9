import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createStored } from './stored.js';

export const PRODUCT_ID = 'game_preview';
export const SLOW_STORE_MS = 12000;

const schema = z.object({
  productId: z.literal(PRODUCT_ID),
  owned: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
  source: z.enum(['purchase', 'restore']),
});

/**
 * The preview's unlock, cached for use offline. `billing` has `getProduct()`, `buy()`, `restore()`,
 * the silent `check()` and `onChange(listener)`. Its outcomes are `owned`, `cancelled`, `pending`,
 * `nothingToRestore` and `unavailable`; `offline` and `slow` are added here.
 */
export function createEntitlement({ storage, billing, network }) {
  const stored = createStored(storage, { key: 'entitlement', version: 1, schema });
  const store = createStore(() => ({ productId: PRODUCT_ID, owned: false }));

  async function record(owned, source) {
    store.setState({ owned, source, lastVerifiedAt: new Date().toISOString() });
    await stored.keep(store.getState());
  }

  /** Only the store's definite answers change anything. */
  async function accept(outcome, firstSource) {
    const { owned, source } = store.getState();
    if (outcome === 'owned') await record(true, owned ? source : firstSource);
    if (outcome === 'nothingToRestore' && owned) await record(false, source);
  }

  /** A request that is reported as slow goes on, and its answer still counts. */
  async function ask(request) {
    if (!(await network.isOnline())) return 'offline';
    let timer;
    const slow = new Promise((resolve) => (timer = setTimeout(resolve, SLOW_STORE_MS, 'slow')));
    return Promise.race([request(), slow]).finally(() => clearTimeout(timer));
  }

  const unlockBy = (source, request) =>
    ask(async () => {
      const outcome = await request();
      if (outcome === 'owned') await record(true, source);
      return outcome;
    });

  return {
    store,
    async load() {
      store.setState((await stored.read()) ?? {});
      billing.onChange((outcome) => accept(outcome, 'purchase'));
    },
    async verify() {
      if (await network.isOnline()) await accept(await billing.check(), 'restore');
    },
    /** `{ price }`, or the outcome that says why there is none. */
    getProduct: () => ask(() => billing.getProduct()),
    buy: () => unlockBy('purchase', () => billing.buy()),
    restore: () => unlockBy('restore', () => billing.restore()),
  };
}
